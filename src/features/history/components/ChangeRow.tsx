import { useTranslation } from 'react-i18next';

import { LabeledRow } from '../../../components/lists/LabeledRow';
import { RowChevron } from '../../../components/lists/Row';
import { Text } from '../../../components/primitives/Text';
import type { Category } from '../../../domain/category';
import type { Field } from '../../../domain/field';
import type { ValueChange } from '../../../domain/item';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  describeChangeTarget,
  describePhotoChange,
  isPhotoChange,
  listLoggedFields,
  summarizeChange,
} from '../describeChange';

export interface FieldChange {
  field: Field;
  change: ValueChange;
}

interface ChangeRowProps {
  category: Category;
  change: ValueChange;
  onPress: (fieldChange: FieldChange) => void;
}

export function ChangeRow({ category, change, onPress }: ChangeRowProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  // After the item is moved, the category and the changes can be one query apart.
  const field = listLoggedFields(t, category).find(({ id }) => id === change.fieldId);
  if (!field) return null;

  const time = formatters.formatDateTime(change.changedAt);
  const target = describeChangeTarget(field, change, { t, formatters });
  // An entry's date and the time do not fit on one line of a narrow phone.
  const label = [target, time].join(change.entry ? '\n' : ' · ');
  if (isPhotoChange(change)) {
    return <LabeledRow label={label} value={describePhotoChange(t, change)} />;
  }

  const { oldValue, newValue } = summarizeChange(field, change, { t, formatters });
  const description = t('history.changes.description', { oldValue, newValue });
  return (
    <LabeledRow
      label={label}
      accessibilityLabel={[target, description, time].join(', ')}
      trailing={<RowChevron />}
      onPress={() => onPress({ field, change })}
    >
      <Text>
        <Text tone="secondary">{`${oldValue} → `}</Text>
        {newValue}
      </Text>
    </LabeledRow>
  );
}
