import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '../../../components/overlays/useTask';
import type { ToolbarAction } from '../../../components/screens/Toolbar';
import { usePdfExport } from '../../pdf/hooks/usePdfExport';
import { useTrashItems } from '../../trash/hooks/useTrashItems';
import { AddTagSheet } from './AddTagSheet';
import { SelectionBars, type SelectionProps } from './SelectionBars';

/** The last child of a screen that lists active items. It shows its bars during a selection. */
export function ItemSelectionActions({ selection, query }: SelectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runTask = useTask();
  const trashItems = useTrashItems();
  const { exportItems } = usePdfExport();
  // A copy, because the sheet is still closing when the selection ends.
  const [itemIdsToTag, setItemIdsToTag] = useState<string[] | null>(null);
  const itemIds = [...selection.selectedIds];

  const actions: ToolbarAction[] = [
    { icon: 'file-pdf-box', label: t('selection.exportPdf'), onPress: () => exportItems(itemIds) },
    {
      icon: 'folder-move-outline',
      label: t('selection.move'),
      onPress: () => navigation.navigate('MoveItems', { itemIds }),
    },
    {
      icon: 'tag-plus-outline',
      label: t('selection.addTag'),
      onPress: () => setItemIdsToTag(itemIds),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => runTask({ label: t('trash.deleting') }, () => trashItems(itemIds)),
    },
  ];

  return (
    <>
      {selection.isSelecting && (
        <SelectionBars selection={selection} query={query} actions={actions} />
      )}
      {itemIdsToTag && <AddTagSheet itemIds={itemIdsToTag} onClose={() => setItemIdsToTag(null)} />}
    </>
  );
}
