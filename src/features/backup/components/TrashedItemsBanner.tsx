import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/primitives/Banner';
import { useRestoreItemsMutation } from '../../trash/api';

export function TrashedItemsBanner({ itemIds }: { itemIds: string[] }) {
  const { t } = useTranslation();
  const [restoreItems, { isSuccess }] = useRestoreItemsMutation();
  const count = itemIds.length;

  return isSuccess ? (
    <Banner tone="success" message={t('backup.result.restoredTrashed', { count })} />
  ) : (
    <Banner
      icon="trash-can-outline"
      message={t('backup.result.trashedItems', { count })}
      action={{
        label: t('backup.result.restoreTrashed'),
        onPress: () => restoreItems(itemIds).unwrap(),
      }}
    />
  );
}
