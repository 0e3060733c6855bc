import { renameStoredChoices } from '../../../db/choiceRepository';
import type { Transaction } from '../../../db/database';
import { listTabs, writeTab } from '../../../db/tabRepository';
import type { CategoryEdit } from '../../../domain/categoryEdit';
import { type FieldRenames, renameTabChoices } from '../../../domain/choices';

/**
 * Renames choices in values, entries, the change log and tab conditions. No `updatedAt` changes,
 * because Merge would then prefer these records to another device's edits of them.
 */
export async function applyChoiceRenames(
  transaction: Transaction,
  choiceRenames: CategoryEdit['choiceRenames'],
): Promise<void> {
  for (const [fieldId, renames] of Object.entries(choiceRenames)) {
    if (renames.length > 0) {
      await renameStoredChoices(transaction, { fieldId, renames });
      await renameStoredTabChoices(transaction, { fieldId, renames });
    }
  }
}

async function renameStoredTabChoices(
  transaction: Transaction,
  fieldRenames: FieldRenames,
): Promise<void> {
  for (const tab of await listTabs(transaction)) {
    const renamedTab = renameTabChoices(tab, fieldRenames);
    if (renamedTab !== tab) await writeTab(transaction, renamedTab);
  }
}
