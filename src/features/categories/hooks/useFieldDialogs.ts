import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/overlays/useDialog';
import type { FieldType } from '../../../domain/field';
import { useCategories } from '../../../store/useCategories';
import { useLazyGetFieldUsageQuery } from '../api';
import { describeFieldLoss } from '../describeUsage';

type TypeChangeDecision = 'changeType' | 'addField' | 'cancel';

/** The confirmations before a field is retyped or deleted. Neither asks if nothing would be lost. */
export function useFieldDialogs(fieldId: string) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const [getFieldUsage] = useLazyGetFieldUsageQuery();
  const storedField = useCategories()
    .flatMap(category => category.fields)
    .find(({ id }) => id === fieldId);

  async function confirmTypeChange(newType: FieldType): Promise<TypeChangeDecision> {
    if (!storedField || storedField.type === newType) return 'changeType';
    const usage = await getFieldUsage(fieldId).unwrap();
    const type = t(`fieldTypes.${newType}`);

    if (usage.valueCount > 0) {
      const shouldAddField = await dialog.confirm({
        title: t('categories.dialogs.typeLockedTitle'),
        message: t('categories.dialogs.typeLocked', { count: usage.valueCount, type }),
        confirmLabel: t('categories.dialogs.addNewField'),
      });
      return shouldAddField ? 'addField' : 'cancel';
    }

    const message = describeFieldLoss(t, storedField, usage);
    if (message === null) return 'changeType';
    const isConfirmed = await dialog.confirm({
      title: t('categories.dialogs.changeTypeTitle', { type }),
      message,
      confirmLabel: t('categories.dialogs.changeType'),
      isDestructive: true,
    });
    return isConfirmed ? 'changeType' : 'cancel';
  }

  async function confirmDeletion(label: string): Promise<boolean> {
    if (!storedField) return true;
    const message = describeFieldLoss(t, storedField, await getFieldUsage(fieldId).unwrap());
    if (message === null) return true;
    return dialog.confirm({
      title: t('categories.dialogs.deleteFieldTitle', { label }),
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  return { confirmTypeChange, confirmDeletion };
}
