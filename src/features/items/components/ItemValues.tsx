import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FieldValueRow } from '../../../components/fields/FieldValueRow';
import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import type { Field } from '../../../domain/field';
import { areValuesEqual } from '../../../domain/fieldValue';
import { useFormatters } from '../../../i18n/useFormatters';
import { useOpenTabRoot } from '../../../navigation/useOpenTabRoot';
import type { LoadedItem } from './ItemLoader';

/** The heading shows the title, and the carousel shows the photos of a single photo field. */
function listRowFields({ item, category }: LoadedItem): Field[] {
  const [, ...fields] = category.fields;
  const hasSeveralPhotoFields = fields.filter(({ type }) => type === 'photo').length > 1;
  return fields
    .filter(({ type }) => type !== 'photo' || hasSeveralPhotoFields)
    .filter(({ id, type }) => item.currentValues[id] || type === 'switch' || type === 'checkbox');
}

export function ItemValues({ item, category }: LoadedItem) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTabRoot = useOpenTabRoot();
  const { formatValue } = useFormatters();
  const fields = listRowFields({ item, category });

  function renderField(field: Field) {
    const value = item.currentValues[field.id];
    const initialValue = item.values[field.id];
    const isFromEntry = field.id in item.sourceEntryIds;
    const hasChanged = initialValue !== undefined && !areValuesEqual(initialValue, value);
    return (
      <FieldValueRow
        key={field.id}
        field={field}
        value={value}
        label={isFromEntry ? t('items.detail.latestLabel', { label: field.label }) : field.label}
        note={
          hasChanged
            ? t('items.detail.initially', { value: formatValue(field, initialValue) })
            : undefined
        }
        onTagPress={tag => openTabRoot('Search', { query: tag })}
      />
    );
  }

  if (fields.length > 0) return <Group>{fields.map(renderField)}</Group>;

  const hasEmptyField = category.fields.some(({ id }) => !item.currentValues[id]);
  if (!hasEmptyField || item.deletedAt !== null) return null;
  return (
    <Group>
      <ActionRow
        icon="plus"
        label={t('items.detail.addDetails')}
        onPress={() => navigation.navigate('ItemEditor', { mode: 'edit', itemId: item.id })}
      />
    </Group>
  );
}
