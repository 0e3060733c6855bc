import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { useDraftPhotoFiles } from '../../photos/hooks/useDraftPhotoFiles';
import { useDuplicateItemMutation, useSaveItemMutation } from '../api';
import { ItemForm } from './ItemForm';
import type { LoadedItem } from './ItemLoader';

export function ExistingItemEditor({ item, category }: LoadedItem) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [saveItem] = useSaveItemMutation();
  const draftFiles = useDraftPhotoFiles();

  function handleSaved() {
    navigation.goBack();
    showSnackbar(t('items.editor.saved'));
  }

  return (
    <ItemForm
      key={category.id}
      title={t('items.editor.editTitle')}
      category={category}
      item={item}
      values={item.values}
      draftFiles={draftFiles}
      onSave={values =>
        saveItem({
          itemId: item.id,
          categoryId: category.id,
          values,
          baseValues: item.values,
        }).unwrap()
      }
      onSaved={handleSaved}
    />
  );
}

/** The duplicate has no entries, so it starts from the values that `item` currently shows. */
export function DuplicateItemEditor({ item, category }: LoadedItem) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [duplicateItem] = useDuplicateItemMutation();
  const draftFiles = useDraftPhotoFiles();

  function handleSaved(itemId: string) {
    navigation.dispatch(StackActions.replace('ItemDetail', { itemId }));
    showSnackbar(t('items.editor.duplicated'));
  }

  return (
    <ItemForm
      key={category.id}
      title={t('items.editor.duplicateTitle')}
      category={category}
      values={item.currentValues}
      draftFiles={draftFiles}
      onSave={values => duplicateItem({ sourceItemId: item.id, values }).unwrap()}
      onSaved={handleSaved}
    />
  );
}
