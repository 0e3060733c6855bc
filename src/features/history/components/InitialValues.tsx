import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { getRepeatableFields } from '../../../domain/category';
import type { Field } from '../../../domain/field';
import { pickValues } from '../../../domain/history/entryContent';
import { getOwnValuesDay } from '../../../domain/item';
import type { LoadedItem } from '../../items/components/ItemLoader';
import { DatedValuesRow } from './DatedValuesRow';

interface InitialValuesProps extends LoadedItem {
  trendField: Field | undefined;
}

/** The item's own values of its repeatable fields. Renders nothing if it has none. */
export function InitialValues({ item, category, trendField }: InitialValuesProps) {
  const { t } = useTranslation();
  const values = pickValues(item.values, getRepeatableFields(category));

  if (Object.keys(values).length === 0) return null;
  return (
    <Group
      header={t('history.entries.initialValues')}
      footer={t('history.entries.initialValuesFooter')}
    >
      <DatedValuesRow
        content={{ day: getOwnValuesDay(category, item), values, note: '' }}
        fields={category.fields}
        trendField={trendField}
      />
    </Group>
  );
}
