import { useTranslation } from 'react-i18next';

import { Group } from '../../../../components/lists/Group';
import { SwitchRow } from '../../../../components/lists/ToggleRows';
import { useDialog } from '../../../../components/overlays/useDialog';
import type { Category } from '../../../../domain/category';
import { canBeRepeatable, canBeRequired, canBeShownOnCard } from '../../../../domain/field';
import type { FieldEdit } from '../../../../domain/fieldEdit';
import { MAX_CARD_FIELD_COUNT } from '../../../../domain/limits';

interface FieldFlagsGroupProps {
  category: Category;
  edit: FieldEdit;
  onChange: (edit: FieldEdit) => void;
}

export function FieldFlagsGroup({ category, edit, onChange }: FieldFlagsGroupProps) {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { field } = edit;

  async function handleShowOnCardChange(isShownOnCard: boolean) {
    const newEdit = { ...edit, field: { ...field, isShownOnCard }, replacedCardFieldId: null };
    const otherCardFields = category.fields.filter(
      other => other.isShownOnCard && other.id !== field.id,
    );
    if (!isShownOnCard || otherCardFields.length < MAX_CARD_FIELD_COUNT) {
      onChange(newEdit);
      return;
    }
    const replacedCardFieldId = await dialog.choose({
      title: t('categories.field.cardFullTitle', { max: MAX_CARD_FIELD_COUNT }),
      message: t('categories.field.cardFullMessage'),
      choices: otherCardFields.map(({ id, label }) => ({
        label: t('categories.field.replaceOnCard', { label }),
        value: id,
      })),
    });
    if (replacedCardFieldId !== null) onChange({ ...newEdit, replacedCardFieldId });
  }

  return (
    <Group>
      {canBeRequired(field.type) && (
        <SwitchRow
          title={t('common.required')}
          subtitle={t('categories.field.requiredHint')}
          value={field.isRequired}
          onChange={isRequired => onChange({ ...edit, field: { ...field, isRequired } })}
        />
      )}
      {canBeShownOnCard(field.type) && (
        <SwitchRow
          title={t('categories.field.showOnCard')}
          subtitle={t('categories.field.showOnCardHint')}
          value={field.isShownOnCard}
          onChange={handleShowOnCardChange}
        />
      )}
      {canBeRepeatable(field.type) && (
        <SwitchRow
          title={t('categories.field.repeats')}
          subtitle={t('categories.field.repeatsHint')}
          value={field.isRepeatable}
          onChange={isRepeatable => onChange({ ...edit, field: { ...field, isRepeatable } })}
        />
      )}
    </Group>
  );
}
