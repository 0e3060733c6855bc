import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { useEditor } from '../../../components/screens/useEditor';
import type { Category } from '../../../domain/category';
import { hasCategoryChanges } from '../../../domain/categoryChanges';
import { createCategoryEdit } from '../../../domain/categoryEdit';
import { cleanText } from '../../../domain/text';
import { validateCategoryName } from '../../../domain/validateCategory';
import { useCategories } from '../../../store/useCategories';
import { useSaveCategoryMutation } from '../api';

/** Holds the Category Editor's unsaved edit. Nothing is written before `handleSave`. */
export function useCategoryForm(initialCategory: Category, isNew: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const categories = useCategories();
  const [saveCategory] = useSaveCategoryMutation();
  const [edit, setEdit] = useState(() => createCategoryEdit(initialCategory));
  const editor = useEditor(hasCategoryChanges(initialCategory, edit));
  const nameIssue = validateCategoryName(edit.category, categories);

  function setCategory(category: Category) {
    setEdit(currentEdit => ({ ...currentEdit, category }));
  }

  async function handleSave() {
    if (nameIssue) return;
    await saveCategory(edit).unwrap();
    editor.close();

    const name = cleanText(edit.category.name);
    if (isNew) {
      showSnackbar(t('categories.created', { name }), {
        label: t('categories.addItem'),
        onPress: () =>
          navigation.navigate('ItemEditor', { mode: 'create', categoryId: edit.category.id }),
      });
    } else {
      showSnackbar(t('categories.saved', { name }));
    }
  }

  return { edit, setEdit, setCategory, nameIssue, editor, handleSave };
}
