import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { OptionSheet } from '../../../components/screens/OptionSheet';
import { listCategoryFields } from '../../../domain/statistics/definition';
import { isNumericField } from '../../../domain/statistics/measure';
import { useCategories } from '../../../store/useCategories';

interface TrendFieldSheetProps {
  fieldId: string;
  onSelect: (fieldId: string) => void;
  onClose: () => void;
}

export function TrendFieldSheet({ fieldId, onSelect, onClose }: TrendFieldSheetProps) {
  const { t } = useTranslation();
  const options = listCategoryFields(useCategories(), isNumericField).map(
    ({ category, field }) => ({
      value: field.id,
      label: field.label,
      detail: field.type === 'number' ? field.options.unit : undefined,
      icon: FIELD_TYPE_ICONS[field.type],
      iconColor: category.color,
      section: category.name,
    }),
  );

  return (
    <OptionSheet
      title={t('statistics.trend.field')}
      options={options}
      value={fieldId}
      selectsBeforeClose
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
