import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { type MenuAction, useActionMenu } from '../../../components/overlays/useActionMenu';
import { toIconName } from '../../../components/primitives/Icon';
import { IconButton } from '../../../components/primitives/IconButton';
import type { Period } from '../../../domain/statistics/period';
import type { CustomStatisticReport } from '../../../domain/statistics/report';
import { tileColors } from '../../../theme/tokens';
import { useDeleteStatistic } from '../hooks/useDeleteStatistic';
import { StatisticChart } from './StatisticChart';

interface StatisticCardProps extends CustomStatisticReport {
  period: Period;
}

export function StatisticCard({ statistic, result, period }: StatisticCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showActionMenu = useActionMenu();
  const deleteStatistic = useDeleteStatistic();

  const editAction: MenuAction = {
    icon: 'pencil-outline',
    label: t('statistics.custom.edit'),
    onPress: () => navigation.navigate('StatisticBuilder', { period, statistic }),
  };
  const deleteAction: MenuAction = {
    icon: 'trash-can-outline',
    label: t('statistics.custom.delete'),
    isDestructive: true,
    onPress: () => deleteStatistic(statistic),
  };
  const menuButton = (
    <IconButton
      icon="dots-horizontal"
      label={t('statistics.custom.options', { name: statistic.name })}
      onPress={() => showActionMenu([editAction, deleteAction], statistic.name)}
    />
  );

  if (result.problem !== null) {
    return (
      <Group>
        <Row
          icon="alert"
          iconColor={tileColors.orange}
          title={statistic.name}
          subtitle={t(`statistics.problems.${result.problem}`)}
          control={menuButton}
        />
        <ActionRow {...editAction} />
      </Group>
    );
  }

  const { category, field, seriesList } = result;
  const groupingName = t(`statistics.groupedBy.${statistic.grouping}`);
  return (
    <Group>
      <Row
        icon={toIconName(category.icon)}
        iconColor={category.color}
        title={statistic.name}
        subtitle={`${category.name} · ${field.label} · ${groupingName}`}
        control={menuButton}
      />
      <StatisticChart statistic={statistic} seriesList={seriesList} period={period} />
    </Group>
  );
}
