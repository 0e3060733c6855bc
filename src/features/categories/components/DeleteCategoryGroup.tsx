import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import type { Editor } from '../../../components/screens/useEditor';
import type { Category } from '../../../domain/category';
import { useDeleteCategory } from '../hooks/useDeleteCategory';

interface DeleteCategoryGroupProps {
  category: Category;
  editor: Editor;
}

export function DeleteCategoryGroup({ category, editor }: DeleteCategoryGroupProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // popTo returns to the list of items that opened the editor, or else replaces the editor.
  const deleteCategory = useDeleteCategory(categoryId =>
    navigation.dispatch(StackActions.popTo('CategoryItems', { categoryId })),
  );

  async function handlePress() {
    if (await deleteCategory(category)) {
      // The screen below the editor can be the deleted category's list of items.
      editor.close(() => navigation.dispatch(StackActions.popToTop()));
    }
  }

  return (
    <Group>
      <Row title={t('categories.deleteCategory')} isDestructive onPress={handlePress} />
    </Group>
  );
}
