import { renameStoredChoices } from '../../../db/choiceRepository';
import type { Transaction } from '../../../db/database';
import { listTabs, writeTab } from '../../../db/tabRepository';
import type { CategoryEdit } from '../../../domain/categoryEdit';
import { type ChoiceRename, renameConditionChoice } from '../../../domain/choices';

/** Renames choices in values, entries, the change log and tab conditions. */
export async function applyChoiceRenames(
  transaction: Transaction,
  choiceRenames: CategoryEdit['choiceRenames'],
  now: number,
): Promise<void> {
  for (const [fieldId, renames] of Object.entries(choiceRenames)) {
    if (renames.length > 0) {
      await renameStoredChoices(transaction, fieldId, renames, now);
      await renameTabChoices(transaction, fieldId, renames, now);
    }
  }
}

async function renameTabChoices(
  transaction: Transaction,
  fieldId: string,
  renames: readonly ChoiceRename[],
  now: number,
): Promise<void> {
  for (const tab of await listTabs(transaction)) {
    const conditions = tab.conditions.map(condition =>
      renameConditionChoice(condition, fieldId, renames),
    );
    if (conditions.some((condition, index) => condition !== tab.conditions[index])) {
      await writeTab(transaction, { ...tab, conditions, updatedAt: now });
    }
  }
}
