import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import type { Category } from '../../../domain/category';
import type { Field } from '../../../domain/field';
import { isRestorableValue, type RestorableValue } from '../../../domain/history/restorableValue';
import type { Item } from '../../../domain/item';
import { useSetItemValueMutation } from '../../items/api';

/** Returns a function that sets one of the item's own values and offers Undo. */
export function useRestoreValue(item: Item, category: Category) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [setItemValue] = useSetItemValueMutation();

  return async (field: Field, restoredValue: RestorableValue) => {
    const setValue = (value: RestorableValue) =>
      setItemValue({ itemId: item.id, fieldId: field.id, value }).unwrap();
    const replacedValue = item.values[field.id] ?? null;
    // An empty value cannot be set again if its field has become required.
    const undoAction = isRestorableValue(category, field, replacedValue)
      ? { label: t('common.undo'), onPress: () => setValue(replacedValue) }
      : undefined;

    await setValue(restoredValue);
    showSnackbar(t('history.changes.restored', { label: field.label }), undoAction);
  };
}
