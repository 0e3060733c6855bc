import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import type { Category } from '../../../domain/category';
import type { Field } from '../../../domain/field';
import { toLoggedValues } from '../../../domain/history/entryProperties';
import { isRestorableValue, type RestorableValue } from '../../../domain/history/restorableValue';
import type { Item, RepeatEntry } from '../../../domain/item';
import { useSetItemValueMutation } from '../../items/api';
import { useSetEntryValueMutation } from '../api';

/** Returns a function that sets a value of `entry`, or else of `item`, and offers Undo. */
export function useRestoreValue(item: Item, category: Category, entry?: RepeatEntry) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [setItemValue] = useSetItemValueMutation();
  const [setEntryValue] = useSetEntryValueMutation();

  return async (field: Field, restoredValue: RestorableValue) => {
    const setValue = (value: RestorableValue) =>
      entry
        ? setEntryValue({ entryId: entry.id, fieldId: field.id, value }).unwrap()
        : setItemValue({ itemId: item.id, fieldId: field.id, value }).unwrap();
    const replacedValue = (entry ? toLoggedValues(entry) : item.values)[field.id] ?? null;
    // An empty value cannot be set again if its field has become required.
    const undoAction = isRestorableValue(category, field, replacedValue)
      ? { label: t('common.undo'), onPress: () => setValue(replacedValue) }
      : undefined;

    await setValue(restoredValue);
    showSnackbar(t('history.changes.restored', { label: field.label }), undoAction);
  };
}
