import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Chip } from '../../../components/primitives/Chip';
import { ScrollingChipRow } from '../../../components/primitives/ChipRow';
import type { Field } from '../../../domain/field';
import { spacing } from '../../../theme/tokens';

interface ChangeFilterChipsProps {
  fields: readonly Field[];
  /** A field id, or null for every field. */
  value: string | null;
  onChange: (fieldId: string | null) => void;
}

/** Renders nothing unless there is a choice. */
export function ChangeFilterChips({ fields, value, onChange }: ChangeFilterChipsProps) {
  const { t } = useTranslation();
  if (fields.length < 2) return null;
  return (
    <Container role="radiogroup">
      {[{ id: null, label: t('history.changes.allFields') }, ...fields].map(({ id, label }) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={label}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </Container>
  );
}

const Container = styled(ScrollingChipRow)`
  margin: -${spacing.xs}px 0 ${spacing.sm}px;
`;
