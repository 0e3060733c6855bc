import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { Field } from '../../domain/field';
import type { FieldValue } from '../../domain/fieldValue';
import { useFormatters } from '../../i18n/useFormatters';
import { LabeledRow } from '../lists/LabeledRow';
import { Chip } from '../primitives/Chip';
import { ChipRow } from '../primitives/ChipRow';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { AlertDateValueRow } from './AlertDateValueRow';
import { LinkValueRow } from './LinkValueRow';
import { PhotoValueRow } from './PhotoValueRow';

interface FieldValueRowProps {
  field: Field;
  /** An absent value is shown as off for a switch or checkbox, and otherwise as not set. */
  value: FieldValue | undefined;
  label?: string;
  /** Secondary text: beside an amount or a number, and below longer values. */
  note?: string;
  onTagPress?: (tag: string) => void;
}

/** The row of a group that displays one value. */
export function FieldValueRow({
  field,
  value,
  label = field.label,
  note,
  onTagPress,
}: FieldValueRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatValue } = useFormatters();
  const text = formatValue(field, value);

  switch (value?.type) {
    case undefined:
      return <LabeledRow label={label} value={text || t('common.notSet')} hint={note} />;
    case 'text':
    case 'date':
    case 'dropdown':
      return <LabeledRow label={label} value={text} hint={note} />;
    case 'amount':
    case 'number':
      return <LabeledRow label={label} value={text} trailing={note ? <Note>{note}</Note> : null} />;
    case 'tags':
      return (
        <LabeledRow label={label} hint={note}>
          <ChipRow>
            {value.tags.map(tag => (
              <Chip
                key={tag}
                placement="surface"
                label={tag}
                accessibilityLabel={t('fields.searchTag', { tag })}
                onPress={onTagPress && (() => onTagPress(tag))}
              />
            ))}
          </ChipRow>
        </LabeledRow>
      );
    case 'alertDate':
      return <AlertDateValueRow label={label} value={value} />;
    case 'phone':
    case 'email':
    case 'url':
      return <LinkValueRow label={label} hint={note} value={{ ...value, type: value.type }} />;
    case 'photo':
      return <PhotoValueRow label={label} photos={value.photos} />;
    case 'switch':
    case 'checkbox': {
      const checkmark = value.isOn && <Icon name="check-circle" size={20} tone="success" />;
      return <LabeledRow label={label} value={text} hint={note} trailing={checkmark} />;
    }
  }
}

const Note = styled(Text).attrs({ variant: 'caption', tone: 'secondary', align: 'right' })`
  max-width: 40%;
`;
