import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '../../../components/fields/fieldTypeIcons';
import { Row } from '../../../components/lists/Row';
import { Icon } from '../../../components/primitives/Icon';
import type { Category } from '../../../domain/category';
import type { Field } from '../../../domain/field';
import { useSettings } from '../../../store/useSettings';
import { describeField } from '../describeField';

interface FieldRowProps {
  category: Category;
  field: Field;
  /** Without a drag handle, the row shows a lock. */
  handle?: ReactNode;
  onPress: (field: Field) => void;
}

export function FieldRow({ category, field, handle, onPress }: FieldRowProps) {
  const { t } = useTranslation();
  const { defaultCurrency } = useSettings();
  return (
    <Row
      icon={FIELD_TYPE_ICONS[field.type]}
      title={field.label}
      subtitle={describeField(t, field, category, defaultCurrency)}
      trailing={!handle && <Icon name="lock-outline" size={22} tone="muted" />}
      control={handle}
      onPress={() => onPress(field)}
    />
  );
}
