import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Chart } from '../../../components/charts/Chart';
import { formatMeasure } from '../../../components/charts/seriesLabels';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { Icon } from '../../../components/primitives/Icon';
import { Touchable } from '../../../components/primitives/Touchable';
import type { Period } from '../../../domain/statistics/period';
import type { CurrencyTotal, StatisticsOverview } from '../../../domain/statistics/report';
import { useFormatters } from '../../../i18n/useFormatters';
import { BreakdownSheet } from './BreakdownSheet';
import { ChartBlock } from './ChartBlock';
import { Figure } from './Figure';
import { MessageBlock } from './MessageBlock';

export function TotalsSection({ overview: { totals, period } }: { overview: StatisticsOverview }) {
  const { t } = useTranslation();
  // The period is stored with its total, since another period can load while the sheet is open.
  const [breakdown, setBreakdown] = useState<{ total: CurrencyTotal; period: Period } | null>(null);

  return (
    <>
      <SectionHeader title={t('statistics.totals.title')} />
      <Group footer={totals.length > 1 ? t('statistics.totals.notConverted') : undefined}>
        {totals.length === 0 && (
          <MessageBlock icon="cash-multiple" message={t('statistics.totals.empty')} />
        )}
        {totals.map((total, index) => (
          <TotalRow
            key={total.currency}
            total={total}
            hasChart={index === 0}
            onPress={() => setBreakdown({ total, period })}
          />
        ))}
      </Group>
      {breakdown && <BreakdownSheet {...breakdown} onClose={() => setBreakdown(null)} />}
    </>
  );
}

interface TotalRowProps {
  total: CurrencyTotal;
  hasChart: boolean;
  onPress: () => void;
}

function TotalRow({ total: { currency, series }, hasChart, onPress }: TotalRowProps) {
  const formatters = useFormatters();
  const name = formatters.getCurrencyName(currency);
  const value = formatMeasure(series.overallValue, series.measure, formatters);

  if (!hasChart) {
    return <Row title={name} value={value} isValueEmphasized hasChevron onPress={onPress} />;
  }
  return (
    <ChartBlock>
      <FigureButton label={`${name}, ${value}`} onPress={onPress}>
        <Figure label={name} value={value} isAccessible={false} />
        <Icon name="chevron-right" size={20} tone="muted" />
      </FigureButton>
      <Chart type="bar" series={series} label={name} />
    </ChartBlock>
  );
}

// The margin aligns the chevron with those of the rows below.
const FigureButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  margin-right: -6px;
`;
