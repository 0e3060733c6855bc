import { useTranslation } from 'react-i18next';

import { SelectRow } from '../../../components/lists/SelectRow';
import { useDialog } from '../../../components/overlays/useDialog';
import { MAX_TRASH_RETENTION_DAYS, MIN_TRASH_RETENTION_DAYS } from '../../../domain/limits';
import { useSettings } from '../../../store/useSettings';
import { tileColors } from '../../../theme/tokens';
import { useLazyListExpiredItemIdsQuery, useUpdateSettingsMutation } from '../api';

const RETENTION_CHOICES = [MIN_TRASH_RETENTION_DAYS, 14, 30, 60, MAX_TRASH_RETENTION_DAYS];

export function RetentionRow() {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { trashRetentionDays } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [listExpiredItemIds] = useLazyListExpiredItemIdsQuery();
  const formatDays = (count: number) => t('settings.retention.days', { count });

  async function confirmPurge(retentionDays: number): Promise<boolean> {
    const { length: count } = await listExpiredItemIds(retentionDays).unwrap();
    return (
      count === 0 ||
      dialog.confirm({
        title: t('settings.retention.confirmTitle', { days: retentionDays }),
        message: t('settings.retention.confirmMessage', { count }),
        confirmLabel: t('settings.retention.confirm'),
        isDestructive: true,
      })
    );
  }

  async function handleChange(retentionDays: number) {
    if (retentionDays >= trashRetentionDays || (await confirmPurge(retentionDays))) {
      await updateSettings({ trashRetentionDays: retentionDays }).unwrap();
    }
  }

  return (
    <SelectRow
      icon="trash-can"
      iconColor={tileColors.gray}
      title={t('settings.retention.title')}
      options={RETENTION_CHOICES.map(value => ({ value, label: formatDays(value) }))}
      value={trashRetentionDays}
      valueLabel={formatDays(trashRetentionDays)}
      onChange={handleChange}
    />
  );
}
