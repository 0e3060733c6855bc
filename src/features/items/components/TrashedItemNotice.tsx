import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { Banner } from '../../../components/primitives/Banner';
import { Button } from '../../../components/primitives/Button';
import { InsetRow } from '../../../components/primitives/Inset';
import { countDaysUntilPurge } from '../../../domain/trash';
import { useNow } from '../../../store/useNow';
import { useSettings } from '../../../store/useSettings';
import { spacing } from '../../../theme/tokens';
import { useRestoreItemsMutation } from '../../trash/api';
import { useDeletePermanently } from '../../trash/hooks/useDeletePermanently';
import { useLeaveScreen } from '../hooks/useLeaveScreen';

export function TrashedItemNotice({ itemId, deletedAt }: { itemId: string; deletedAt: number }) {
  const { t } = useTranslation();
  const now = useNow();
  const { trashRetentionDays } = useSettings();
  const showSnackbar = useSnackbar();
  const leaveScreen = useLeaveScreen();
  const [restoreItems] = useRestoreItemsMutation();
  const deletePermanently = useDeletePermanently();
  const dayCount = countDaysUntilPurge(deletedAt, now, trashRetentionDays);

  async function handleRestore() {
    await restoreItems([itemId]).unwrap();
    showSnackbar(t('trash.restored', { count: 1 }));
  }

  async function handleDelete() {
    if (await deletePermanently([itemId])) leaveScreen();
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="trash-can-outline"
        title={t('items.trashed.title')}
        message={
          dayCount > 0
            ? t('items.trashed.daysLeft', { count: dayCount })
            : t('items.trashed.expired')
        }
      />
      <Actions>
        <ActionButton label={t('trash.restore')} onPress={handleRestore} />
        <ActionButton
          variant="destructive"
          label={t('trash.deletePermanently')}
          onPress={handleDelete}
        />
      </Actions>
    </>
  );
}

const Actions = styled(InsetRow)`
  flex-wrap: wrap;
  margin-bottom: ${spacing.lg}px;
`;

const ActionButton = styled(Button)`
  flex-grow: 1;
`;
