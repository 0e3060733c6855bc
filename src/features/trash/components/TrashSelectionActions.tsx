import { useTranslation } from 'react-i18next';

import { useTask } from '../../../components/overlays/useTask';
import type { ToolbarAction } from '../../../components/screens/Toolbar';
import { SelectionBars, type SelectionProps } from '../../selection/components/SelectionBars';
import { useDeletePermanently } from '../hooks/useDeletePermanently';
import { useRestoreItems } from '../hooks/useRestoreItems';

/** The last child of a screen that lists trashed items. It shows its bars during a selection. */
export function TrashSelectionActions({ selection, query }: SelectionProps) {
  const { t } = useTranslation();
  const runTask = useTask();
  const restoreItems = useRestoreItems();
  const deletePermanently = useDeletePermanently();
  const itemIds = [...selection.selectedIds];

  const actions: ToolbarAction[] = [
    {
      icon: 'restore',
      label: t('trash.restore'),
      onPress: () => runTask({ label: t('trash.restoring') }, () => restoreItems(itemIds)),
    },
    {
      icon: 'delete-forever-outline',
      label: t('trash.deletePermanently'),
      isDestructive: true,
      onPress: () => deletePermanently(itemIds),
    },
  ];

  return (
    selection.isSelecting && <SelectionBars selection={selection} query={query} actions={actions} />
  );
}
