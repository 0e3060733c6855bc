import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Chart } from '../../../components/charts/Chart';
import { formatMeasure, formatPeriod } from '../../../components/charts/seriesLabels';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { toIconName } from '../../../components/primitives/Icon';
import { ProgressBar } from '../../../components/primitives/ProgressBar';
import { Text } from '../../../components/primitives/Text';
import { ScrollScreen } from '../../../components/screens/Screen';
import { Sheet } from '../../../components/screens/Sheet';
import { useSheet } from '../../../components/screens/useSheet';
import type { Period } from '../../../domain/statistics/period';
import type { CurrencyTotal, FieldTotal } from '../../../domain/statistics/report';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { ChartBlock, FigureLine } from './ChartBlock';
import { Figure } from './Figure';

/** The width of a row's icon tile and the gap after it. */
const TITLE_INSET = 44;

interface BreakdownSheetProps {
  total: CurrencyTotal;
  period: Period;
  onClose: () => void;
}

export function BreakdownSheet({ total, period, onClose }: BreakdownSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const sheet = useSheet(onClose);
  const { currency, series, breakdown } = total;
  const currencyName = formatters.getCurrencyName(currency);

  return (
    <Sheet sheet={sheet} title={t('statistics.totals.breakdown')} cancelLabel={t('common.close')}>
      <ScrollScreen>
        <Group>
          <ChartBlock>
            <Figure
              label={`${currencyName} · ${formatPeriod(period, formatters)}`}
              value={formatMeasure(series.overallValue, series.measure, formatters)}
            />
            <Chart type="bar" series={series} label={currencyName} />
          </ChartBlock>
        </Group>
        <Group header={t('statistics.totals.byCategory')} footer={t('statistics.totals.rules')}>
          {breakdown.map(fieldTotal => (
            <FieldTotalRow key={fieldTotal.field.id} fieldTotal={fieldTotal} total={total} />
          ))}
        </Group>
      </ScrollScreen>
    </Sheet>
  );
}

function FieldTotalRow({ fieldTotal, total }: { fieldTotal: FieldTotal; total: CurrencyTotal }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { category, field, sum, items, entries } = fieldTotal;
  const { currency, series } = total;
  const fraction = sum === 0n ? 0 : Number(sum) / Number(series.overallValue);

  return (
    <Row
      icon={toIconName(category.icon)}
      iconColor={category.color}
      title={category.name}
      subtitle={field.label}
      value={formatAmount(sum, currency)}
      isValueEmphasized
      footer={
        <Details>
          <ProgressBar label={category.name} fraction={fraction} color={category.color} />
          {items.count > 0 && (
            <SubtotalLine
              label={t('statistics.totals.itemCount', { count: items.count })}
              value={formatAmount(items.sum, currency)}
            />
          )}
          {entries.count > 0 && (
            <SubtotalLine
              label={t('statistics.totals.entryCount', { count: entries.count })}
              value={formatAmount(entries.sum, currency)}
            />
          )}
        </Details>
      }
    />
  );
}

function SubtotalLine({ label, value }: { label: string; value: string }) {
  return (
    <FigureLine accessible aria-label={`${label}, ${value}`}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="caption" tone="secondary">
        {value}
      </Text>
    </FigureLine>
  );
}

const Details = styled.View`
  gap: 6px;
  padding: 0 0 ${spacing.xs}px ${TITLE_INSET}px;
`;
