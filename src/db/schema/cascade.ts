/** Checked at commit, so that no INSERT can fail on it and need a journal: see insertRows.ts. */
export const CASCADE = 'ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED';
