import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../../components/screens/Header';
import { Screen, ScrollScreen } from '../../../components/screens/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import type { ScreenProps } from '../../../navigation/types';
import { useCategories } from '../../../store/useCategories';
import { useCategoryItemCountsQuery } from '../api';
import { CategoryList } from '../components/CategoryList';
import { NewCategorySheet } from '../components/NewCategorySheet';
import { TemplateGrid } from '../components/TemplateGrid';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>) {
  const { t } = useTranslation();
  const categories = useCategories();
  const itemCountsQuery = useCategoryItemCountsQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <Header
        title={t('navigation.tabs.Categories')}
        right={[
          { icon: 'plus', label: t('categories.newCategory'), onPress: () => setIsSheetOpen(true) },
        ]}
      />
      {categories.length === 0 ? (
        <ScrollScreen>
          <EmptyState
            icon="view-grid-plus"
            title={t('categories.list.emptyTitle')}
            message={t('categories.list.emptyMessage')}
            action={{
              label: t('categories.list.create'),
              onPress: () => navigation.navigate('CategoryEditor'),
            }}
          />
          <TemplateGrid />
        </ScrollScreen>
      ) : (
        // The list does not wait for the counts: an iOS large title needs it at the first layout.
        <QueryContent query={{ ...itemCountsQuery, data: itemCountsQuery.data ?? null }}>
          {itemCounts => <CategoryList categories={categories} itemCounts={itemCounts} />}
        </QueryContent>
      )}
      {isSheetOpen && <NewCategorySheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
