import { useState } from 'react';
import { styled } from 'styled-components/native';

import { TIMELINE_CAPTION_HEIGHT, TimelineChart } from '../../../components/charts/TimelineChart';
import { Chip } from '../../../components/primitives/Chip';
import { ChipRow } from '../../../components/primitives/ChipRow';
import { Text } from '../../../components/primitives/Text';
import { QueryContent } from '../../../components/states/QueryContent';
import { getCurrency, type NumericField } from '../../../domain/statistics/measure';
import { spacing } from '../../../theme/tokens';
import { ChartBlock, FigureLine } from '../../statistics/components/ChartBlock';
import { CurrencyChips } from '../../statistics/components/CurrencyChips';
import { useGetItemTrendQuery } from '../api';

const CHART_HEIGHT = 132;

interface FieldChoiceProps {
  fields: readonly NumericField[];
  field: NumericField;
  onFieldChange: (fieldId: string) => void;
}

/** Plots one field of all of an item's entries, in one currency at a time. */
export function EntryTrend({ itemId, ...choiceProps }: FieldChoiceProps & { itemId: string }) {
  const { field } = choiceProps;
  const query = useGetItemTrendQuery({ itemId, field });
  const [currency, setCurrency] = useState<string | null>(null);
  const seriesList = query.data ?? [];
  const series =
    seriesList.find(({ measure }) => getCurrency(measure) === currency) ?? seriesList[0];

  return (
    <Container>
      <FigureLine>
        <FieldChoice {...choiceProps} />
        {series && (
          <CurrencyChips
            currencies={seriesList.flatMap(({ measure }) => getCurrency(measure) ?? [])}
            value={getCurrency(series.measure)}
            onChange={setCurrency}
          />
        )}
      </FigureLine>
      <QueryContent query={query} loadingHeight={CHART_HEIGHT + TIMELINE_CAPTION_HEIGHT}>
        {() =>
          series && <TimelineChart series={series} label={field.label} height={CHART_HEIGHT} />
        }
      </QueryContent>
    </Container>
  );
}

function FieldChoice({ fields, field, onFieldChange }: FieldChoiceProps) {
  if (fields.length === 1) return <FieldLabel>{field.label}</FieldLabel>;
  return (
    <FieldChips role="radiogroup">
      {fields.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          placement="surface"
          label={label}
          isSelected={id === field.id}
          onPress={() => onFieldChange(id)}
        />
      ))}
    </FieldChips>
  );
}

// Chips include their own vertical spacing.
const Container = styled(ChartBlock)`
  gap: ${spacing.xs}px;
  padding-top: ${spacing.sm}px;
  padding-bottom: ${spacing.md}px;
`;

const FieldChips = styled(ChipRow)`
  max-width: 100%;
`;

const FieldLabel = styled(Text).attrs({ variant: 'caption', tone: 'secondary' })`
  padding: ${spacing.xs}px 0;
`;
