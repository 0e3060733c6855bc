import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/overlays/useDialog';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import type { Category } from '../../../domain/category';
import { useDeleteCategoryMutation, useLazyGetCategoryUsageQuery } from '../api';
import { describeDependents } from '../describeUsage';
import type { CategoryUsage } from '../operations/getUsage';

/**
 * Returns a function that asks, deletes a category and resolves with whether it did. For a category
 * with active items, it offers to move them or to call `onViewItems` instead.
 */
export function useDeleteCategory(onViewItems: (categoryId: string) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const showSnackbar = useSnackbar();
  const [getCategoryUsage] = useLazyGetCategoryUsageQuery();
  const [deleteCategory] = useDeleteCategoryMutation();

  async function offerItemActions({ id, name }: Category, usage: CategoryUsage) {
    const action = await dialog.choose({
      title: t('categories.dialogs.hasItemsTitle', { name }),
      message: t('categories.dialogs.hasItems', { count: usage.activeItemCount }),
      choices: [
        { label: t('categories.dialogs.moveItems'), value: 'move' },
        { label: t('categories.dialogs.viewItems'), value: 'view' },
      ],
    });
    if (action === 'move') navigation.navigate('MoveItems', { itemIds: usage.itemIds });
    if (action === 'view') onViewItems(id);
  }

  function confirmDeletion({ name }: Category, usage: CategoryUsage) {
    const consequence =
      usage.trashedItemCount > 0
        ? t('categories.dialogs.deleteTrashed', { count: usage.trashedItemCount })
        : t('categories.dialogs.deleteEmpty');
    return dialog.confirm({
      title: t('categories.dialogs.deleteCategoryTitle', { name }),
      message: [consequence, ...describeDependents(t, usage)].join('\n'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
  }

  return async (category: Category): Promise<boolean> => {
    const usage = await getCategoryUsage(category.id).unwrap();
    if (usage.activeItemCount > 0) {
      await offerItemActions(category, usage);
      return false;
    }
    if (!(await confirmDeletion(category, usage))) {
      return false;
    }
    await deleteCategory(category.id).unwrap();
    showSnackbar(t('categories.deleted', { name: category.name }));
    return true;
  };
}
