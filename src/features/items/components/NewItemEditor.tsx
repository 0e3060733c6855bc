import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../components/overlays/useDialog';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import type { Category } from '../../../domain/category';
import { type FieldDrafts, listDraftPhotos } from '../../../domain/fieldDrafts';
import { transferDrafts } from '../../../domain/transferDrafts';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCategories } from '../../../store/useCategories';
import { useDraftPhotoFiles } from '../../photos/hooks/useDraftPhotoFiles';
import { useSaveItemMutation } from '../api';
import { CategoryChooser } from './CategoryChooser';
import { ItemForm } from './ItemForm';

export function NewItemEditor({ defaultCategoryId }: { defaultCategoryId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const showSnackbar = useSnackbar();
  const { separators } = useFormatters();
  const categories = useCategories();
  const [saveItem] = useSaveItemMutation();
  const draftFiles = useDraftPhotoFiles();
  const [chosenCategoryId, setChosenCategoryId] = useState<string>();
  const [transferredDrafts, setTransferredDrafts] = useState<FieldDrafts>({});

  const categoryId = chosenCategoryId ?? defaultCategoryId;
  const category =
    categoryId === undefined && categories.length === 1
      ? categories[0]
      : categories.find(({ id }) => id === categoryId);

  async function switchCategory(source: Category, target: Category, sourceDrafts: FieldDrafts) {
    const { drafts, unmatchedFields } = transferDrafts(sourceDrafts, source, target, separators);
    const isConfirmed =
      unmatchedFields.length === 0 ||
      (await dialog.confirm({
        title: t('items.editor.switchTitle', { name: target.name }),
        message: t('items.editor.switchMessage', {
          labels: unmatchedFields.map(field => field.label).join(', '),
        }),
        confirmLabel: t('items.editor.switchConfirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    draftFiles.retainPhotos(listDraftPhotos(drafts));
    setTransferredDrafts(drafts);
    setChosenCategoryId(target.id);
  }

  function handleSaved(itemId: string) {
    navigation.goBack();
    showSnackbar(t('items.editor.created'), {
      label: t('common.view'),
      onPress: () => navigation.navigate('ItemDetail', { itemId }),
    });
  }

  if (!category) return <CategoryChooser onSelect={setChosenCategoryId} />;
  return (
    <ItemForm
      key={category.id}
      title={t('items.editor.createTitle')}
      category={category}
      initialDrafts={transferredDrafts}
      draftFiles={draftFiles}
      onCategoryChange={(target, drafts) => switchCategory(category, target, drafts)}
      onSave={values => saveItem({ categoryId: category.id, values }).unwrap()}
      onSaved={handleSaved}
    />
  );
}
