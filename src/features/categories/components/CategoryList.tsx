import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReorderableList } from '../../../components/lists/ReorderableList';
import { Row } from '../../../components/lists/Row';
import { useActionMenu } from '../../../components/overlays/useActionMenu';
import { toIconName } from '../../../components/primitives/Icon';
import { IconTile } from '../../../components/primitives/IconTile';
import type { Category } from '../../../domain/category';
import { useServices } from '../../../services/ServicesContext';
import { useReorderCategoriesMutation } from '../api';
import { useDeleteCategory } from '../hooks/useDeleteCategory';

const ICON_TILE_SIZE = 40;
// A no-break space reserves the line of the item count.
const LOADING_SUBTITLE = '\u00a0';

interface CategoryListProps {
  categories: Category[];
  /** Keyed by category id. Null while loading. */
  itemCounts: Record<string, number> | null;
}

export function CategoryList({ categories, itemCounts }: CategoryListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const showActionMenu = useActionMenu();
  const [reorderCategories] = useReorderCategoriesMutation();
  const deleteCategory = useDeleteCategory(openItems);

  function openItems(categoryId: string) {
    navigation.navigate('CategoryItems', { categoryId });
  }

  function showCategoryMenu(category: Category) {
    const categoryId = category.id;
    haptics.playLightImpact();
    showActionMenu(
      [
        {
          label: t('categories.editCategory'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('CategoryEditor', { categoryId }),
        },
        {
          label: t('categories.addItem'),
          icon: 'plus',
          onPress: () => navigation.navigate('ItemEditor', { mode: 'create', categoryId }),
        },
        {
          label: t('categories.deleteCategory'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => deleteCategory(category),
        },
      ],
      category.name,
    );
  }

  return (
    <ReorderableList
      items={categories}
      getKey={category => category.id}
      getLabel={category => category.name}
      renderRow={(category, handle) => (
        <Row
          leading={
            <IconTile
              icon={toIconName(category.icon)}
              color={category.color}
              size={ICON_TILE_SIZE}
            />
          }
          title={category.name}
          subtitle={
            itemCounts
              ? t('common.itemCount', { count: itemCounts[category.id] ?? 0 })
              : LOADING_SUBTITLE
          }
          control={handle}
          onPress={() => openItems(category.id)}
          onLongPress={() => showCategoryMenu(category)}
        />
      )}
      onReorder={orderedCategories =>
        reorderCategories(orderedCategories.map(({ id }) => id)).unwrap()
      }
      groupFooter={t('categories.list.hint')}
    />
  );
}
