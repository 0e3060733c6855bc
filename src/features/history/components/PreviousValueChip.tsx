import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { FieldForm } from '../../../components/fields/useFieldForm';
import { Chip } from '../../../components/primitives/Chip';
import { ChipRow } from '../../../components/primitives/ChipRow';
import type { Field } from '../../../domain/field';
import { toDraft } from '../../../domain/fieldDraft';
import type { FieldValue } from '../../../domain/fieldValue';
import { buildExcerpt } from '../../../domain/snippet';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';

interface PreviousValueChipProps {
  form: FieldForm;
  field: Field;
  value: FieldValue;
}

export function PreviousValueChip({ form, field, value }: PreviousValueChipProps) {
  const { t } = useTranslation();
  const { formatValue, separators } = useFormatters();
  const text = buildExcerpt(formatValue(field, value));

  return (
    <Container>
      <Chip
        placement="surface"
        tone="accent"
        icon="history"
        label={t('history.editor.usePrevious', { value: text })}
        accessibilityLabel={t('history.editor.usePreviousNamed', {
          label: field.label,
          value: text,
        })}
        onPress={() => form.setDraft(field.id, toDraft(value, separators))}
      />
    </Container>
  );
}

// The chip's touch target extends into the padding of the row.
const Container = styled(ChipRow)`
  margin: -${spacing.sm}px 0 -${spacing.xs}px;
`;
