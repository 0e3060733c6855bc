import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import {
  DEFAULT_TREND_SELECTION,
  type StatisticsDetails,
  type TrendSelection,
} from '../../../domain/statistics/report';
import { describeTrend } from '../describeTrend';
import { MessageBlock } from './MessageBlock';
import { TrendChart } from './TrendChart';
import { TrendFieldSheet } from './TrendFieldSheet';
import { TrendItemSheet } from './TrendItemSheet';

interface TrendSectionProps {
  details: StatisticsDetails;
  selection: TrendSelection;
  onChange: (selection: TrendSelection) => void;
}

export function TrendSection({
  details: { trend, period },
  selection,
  onChange,
}: TrendSectionProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'field' | 'item' | null>(null);

  if (!trend) {
    return (
      <>
        <SectionHeader title={t('statistics.trend.title')} />
        <Group>
          <MessageBlock icon="chart-line-variant" message={t('statistics.trend.noFields')} />
        </Group>
      </>
    );
  }

  const { category, field, item, values } = trend;
  return (
    <>
      <SectionHeader
        title={t('statistics.trend.title')}
        action={{
          // Without values there is no figure to name the category.
          label: values ? field.label : `${category.name} · ${field.label}`,
          accessibilityLabel: `${t('statistics.trend.field')}, ${field.label}`,
          trailingIcon: 'chevron-down',
          onPress: () => setOpenSheet('field'),
        }}
      />
      <Group footer={describeTrend(trend, t)}>
        {values ? (
          <TrendChart
            trend={trend}
            values={values}
            onCurrencyChange={currency => onChange({ ...selection, fieldId: field.id, currency })}
          />
        ) : (
          <MessageBlock icon="chart-line-variant" message={t('statistics.trend.empty')} />
        )}
        {(values ?? item) && (
          <Row
            title={t('statistics.trend.item')}
            value={item?.title ?? t('statistics.trend.allItems')}
            hasChevron
            onPress={() => setOpenSheet('item')}
          />
        )}
      </Group>
      {openSheet === 'field' && (
        <TrendFieldSheet
          fieldId={field.id}
          onSelect={fieldId => onChange({ ...DEFAULT_TREND_SELECTION, fieldId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'item' && (
        <TrendItemSheet
          trend={trend}
          range={period}
          onSelect={itemId => onChange({ ...selection, fieldId: field.id, itemId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
