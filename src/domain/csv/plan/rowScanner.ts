import { reportProgress, type TaskOptions } from '../../progress';

const VISITS_PER_REPORT = 5000;

/** Calls `visitRow` for every row of the table. */
export type ScanRows = (visitRow: (rowIndex: number) => void) => Promise<void>;

/** Reports `scanCount` scans as one pass over the rows. A small table never yields. */
export function createRowScanner(rowCount: number, scanCount: number, task: TaskOptions): ScanRows {
  let visitCount = 0;
  return async visitRow => {
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      visitRow(rowIndex);
      visitCount += 1;
      if (visitCount % VISITS_PER_REPORT === 0) {
        const completedCount = Math.floor(visitCount / scanCount);
        await reportProgress(task, { completedCount, totalCount: rowCount });
      }
    }
  };
}
