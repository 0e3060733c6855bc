import { writeTab } from '../../../db/tabRepository';
import { AppError } from '../../../domain/errors';
import { savedTabSchema } from '../../../domain/savedTab';
import type { TabDraft } from '../../../domain/tabDraft';
import { cleanText } from '../../../domain/text';
import { getUpdateTime } from '../../../domain/updateTime';
import type { OperationContext } from '../../operationContext';

/** Creates or updates a tab. The Tab Builder reports an invalid draft's issues before it saves. */
export async function saveTab(
  { database, services }: OperationContext,
  draft: TabDraft,
): Promise<void> {
  const name = cleanText(draft.name);
  const updatedAt = getUpdateTime(draft, services.clock.now());
  const result = savedTabSchema.safeParse({ ...draft, name, updatedAt });
  if (!result.success) {
    throw new AppError('invalidValue', { label: name });
  }
  await database.runTransaction(transaction => writeTab(transaction, result.data));
}
