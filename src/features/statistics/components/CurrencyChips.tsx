import { styled } from 'styled-components/native';

import { Chip } from '../../../components/primitives/Chip';
import { ChipRow } from '../../../components/primitives/ChipRow';

interface CurrencyChipsProps {
  currencies: string[];
  value: string | null;
  onChange: (currency: string) => void;
}

/** Renders nothing unless there is a choice. */
export function CurrencyChips({ currencies, value, onChange }: CurrencyChipsProps) {
  if (currencies.length < 2) return null;
  return (
    <Container role="radiogroup">
      {currencies.map(currency => (
        <Chip
          key={currency}
          role="radio"
          placement="surface"
          label={currency}
          isSelected={currency === value}
          onPress={() => onChange(currency)}
        />
      ))}
    </Container>
  );
}

const Container = styled(ChipRow)`
  max-width: 100%;
`;
