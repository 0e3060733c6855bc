import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupFooter } from '../../../components/lists/Group';
import { ListSummary } from '../../../components/lists/ListSummary';
import { EmptyState } from '../../../components/states/EmptyState';
import { TRASH_QUERY } from '../../../domain/homeTabs';
import { useSettings } from '../../../store/useSettings';
import { tileColors } from '../../../theme/tokens';
import { useLazyListItemIdsQuery } from '../../itemList/api';
import { ItemList, type ItemListProps } from '../../itemList/components/ItemList';
import { useItemList } from '../../itemList/hooks/useItemList';
import { useDeletePermanently } from '../hooks/useDeletePermanently';
import { useRestoreItems } from '../hooks/useRestoreItems';

export function TrashList(listProps: Pick<ItemListProps, 'ref' | 'selection'>) {
  const { t } = useTranslation();
  const list = useItemList(TRASH_QUERY);
  const [listItemIds] = useLazyListItemIdsQuery();
  const restoreItems = useRestoreItems();
  const deletePermanently = useDeletePermanently();
  const retentionText = t('trash.retention', { days: useSettings().trashRetentionDays });

  const handleRestore = useCallback((itemId: string) => restoreItems([itemId]), [restoreItems]);

  async function emptyTrash() {
    await deletePermanently(await listItemIds(TRASH_QUERY).unwrap(), t('trash.emptyTrashTitle'));
  }

  return (
    <ItemList
      {...listProps}
      list={list}
      onRestore={handleRestore}
      header={
        list.totalCount === 0 ? null : (
          <ListSummary
            text={t('common.itemCount', { count: list.totalCount })}
            action={{ label: t('trash.emptyTrash'), isDestructive: true, onPress: emptyTrash }}
          />
        )
      }
      footer={<GroupFooter>{retentionText}</GroupFooter>}
      emptyState={
        <EmptyState
          icon="trash-can"
          iconColor={tileColors.gray}
          title={t('trash.noItems')}
          message={retentionText}
        />
      }
    />
  );
}
