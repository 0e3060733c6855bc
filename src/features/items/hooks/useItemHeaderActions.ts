import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type MenuAction, useActionMenu } from '../../../components/overlays/useActionMenu';
import type { HeaderAction } from '../../../components/screens/HeaderActions';
import type { Category } from '../../../domain/category';
import type { Item } from '../../../domain/item';
import { usePdfExport } from '../../pdf/hooks/usePdfExport';
import { useTrashItems } from '../../trash/hooks/useTrashItems';
import { useLeaveScreen } from './useLeaveScreen';

/** Returns the menu and Edit, or no action for a trashed item, which is read-only. */
export function useItemHeaderActions(item: Item, category: Category): HeaderAction[] {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const showActionMenu = useActionMenu();
  const leaveScreen = useLeaveScreen();
  const trashItems = useTrashItems();
  const { exportItems, exportHistory } = usePdfExport();
  const itemId = item.id;

  async function handleDelete() {
    await trashItems([itemId]);
    leaveScreen();
  }

  const addEntryAction: MenuAction = {
    label: t('items.detail.addEntry'),
    icon: 'plus',
    onPress: () => navigate('EntryEditor', { itemId }),
  };
  const menuActions: MenuAction[] = [
    ...(category.isRepeatable ? [addEntryAction] : []),
    {
      label: t('common.duplicate'),
      icon: 'content-copy',
      onPress: () => navigate('ItemEditor', { mode: 'duplicate', itemId }),
    },
    {
      label: t('items.detail.move'),
      icon: 'folder-move-outline',
      onPress: () => navigate('MoveItems', { itemIds: [itemId] }),
    },
    {
      label: t('items.detail.exportPdf'),
      icon: 'file-document-outline',
      onPress: () => exportItems([itemId]),
    },
    {
      label: t('items.detail.exportHistoryPdf'),
      icon: 'file-clock-outline',
      onPress: () => exportHistory(itemId),
    },
    {
      label: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  if (item.deletedAt !== null) return [];
  return [
    {
      label: t('common.more'),
      icon: 'dots-horizontal-circle-outline',
      onPress: () => showActionMenu(menuActions),
    },
    {
      label: t('common.edit'),
      isPrimary: true,
      onPress: () => navigate('ItemEditor', { mode: 'edit', itemId }),
    },
  ];
}
