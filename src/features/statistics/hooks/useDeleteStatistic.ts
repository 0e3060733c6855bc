import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import type { CustomStatistic } from '../../../domain/customStatistic';
import { useDeleteStatisticMutation, useRestoreStatisticMutation } from '../api';

/** Returns a function that deletes a custom statistic and offers Undo. */
export function useDeleteStatistic(): (statistic: CustomStatistic) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [deleteStatistic] = useDeleteStatisticMutation();
  const [restoreStatistic] = useRestoreStatisticMutation();

  return async statistic => {
    const deletedStatistic = await deleteStatistic(statistic).unwrap();
    showSnackbar(t('statistics.custom.deleted', { name: statistic.name }), {
      label: t('common.undo'),
      onPress: () => restoreStatistic(deletedStatistic).unwrap(),
    });
  };
}
