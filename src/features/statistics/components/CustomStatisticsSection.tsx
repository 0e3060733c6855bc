import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import type { StatisticsDetails } from '../../../domain/statistics/report';
import { MessageBlock } from './MessageBlock';
import { StatisticCard } from './StatisticCard';

interface CustomStatisticsSectionProps {
  details: StatisticsDetails;
  onCreate: () => void;
}

export function CustomStatisticsSection({
  details: { customStatistics, period },
  onCreate,
}: CustomStatisticsSectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('statistics.custom.title')} />
      {customStatistics.map(({ statistic, result }) => (
        <StatisticCard key={statistic.id} statistic={statistic} result={result} period={period} />
      ))}
      {customStatistics.length === 0 && (
        <Group>
          <MessageBlock
            icon="chart-box-plus-outline"
            message={t('statistics.custom.description')}
          />
          <ActionRow label={t('statistics.custom.create')} onPress={onCreate} />
        </Group>
      )}
    </>
  );
}
