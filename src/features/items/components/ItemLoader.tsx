import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingState } from '../../../components/states/LoadingState';
import { QueryContent } from '../../../components/states/QueryContent';
import type { Category } from '../../../domain/category';
import type { ItemDetail } from '../../../domain/item';
import { useCategories } from '../../../store/useCategories';
import { useGetItemDetailQuery } from '../api';
import { useLeaveScreen } from '../hooks/useLeaveScreen';

export interface LoadedItem {
  item: ItemDetail;
  category: Category;
}

interface ItemLoaderProps {
  itemId: string;
  children: (loadedItem: LoadedItem) => ReactNode;
}

/** Fills a screen with the loading, error or missing state until the item is available. */
export function ItemLoader({ itemId, children }: ItemLoaderProps) {
  const query = useGetItemDetailQuery(itemId);
  const categories = useCategories();

  function renderItem(item: ItemDetail | null) {
    if (item === null) return <MissingItemState />;
    // The category list can lag the item by one query.
    const category = categories.find(({ id }) => id === item.categoryId);
    return category ? (
      <Fragment key={item.id}>{children({ item, category })}</Fragment>
    ) : (
      <LoadingState />
    );
  }

  return (
    <Screen>
      <QueryContent query={query}>{renderItem}</QueryContent>
    </Screen>
  );
}

function MissingItemState() {
  const { t } = useTranslation();
  const leaveScreen = useLeaveScreen();
  return (
    <ScrollScreen>
      <EmptyState
        icon="archive-off-outline"
        title={t('items.missing.title')}
        message={t('items.missing.message')}
        action={{
          label: t('items.missing.goBack'),
          onPress: leaveScreen,
        }}
      />
    </ScrollScreen>
  );
}
