import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../components/fields/FormField';
import { useFieldForm } from '../../../components/fields/useFieldForm';
import { Group } from '../../../components/lists/Group';
import { EditorHeader } from '../../../components/screens/EditorHeader';
import { FormScreen } from '../../../components/screens/FormScreen';
import { type Editor, useEditor } from '../../../components/screens/useEditor';
import { type Category, getTitleField } from '../../../domain/category';
import type { Field } from '../../../domain/field';
import { type FieldDrafts, listDraftPhotos } from '../../../domain/fieldDrafts';
import type { FieldValues } from '../../../domain/fieldValue';
import type { ItemDetail } from '../../../domain/item';
import { validateItemValue } from '../../../domain/validateValue';
import type { DraftPhotoFiles } from '../../photos/hooks/useDraftPhotoFiles';
import { usePhotoImport } from '../../photos/hooks/usePhotoImport';
import { CategoryRow } from './CategoryRow';
import { CurrentValueLink } from './CurrentValueLink';

interface ItemFormProps {
  title: string;
  category: Category;
  values?: FieldValues;
  /** Unsaved input that was entered under another category. */
  initialDrafts?: FieldDrafts;
  /** Set if the form edits a stored item. */
  item?: ItemDetail;
  draftFiles: DraftPhotoFiles;
  onCategoryChange?: (category: Category, drafts: FieldDrafts) => Promise<void>;
  /** Resolves with the id of the saved item. */
  onSave: (values: FieldValues) => Promise<string>;
  /** Must leave the screen. */
  onSaved: (itemId: string) => void;
}

export function ItemForm({
  title,
  category,
  values = {},
  initialDrafts = {},
  item,
  draftFiles,
  onCategoryChange,
  onSave,
  onSaved,
}: ItemFormProps) {
  const { t } = useTranslation();
  const form = useFieldForm({
    fields: category.fields,
    values,
    initialDrafts,
    validate: (field, value) => validateItemValue(category, field, value),
  });
  const { isImporting, addPhotos, waitForImports } = usePhotoImport(form, draftFiles);
  const isDirty = form.isDirty || isImporting || Object.keys(initialDrafts).length > 0;

  const titleFieldId = getTitleField(category).id;
  const titleKeyboard = {
    multiline: false,
    placeholder: t('items.editor.titlePlaceholder'),
    autoFocus: !values[titleFieldId] && !initialDrafts[titleFieldId],
  };

  async function handleSave(editor: Editor) {
    if (!(await waitForImports())) return;
    await form.submitForm(async newValues => {
      const itemId = await draftFiles.commitPhotos(() => onSave(newValues));
      editor.close(() => onSaved(itemId));
    });
  }

  async function handleCategoryChange(newCategory: Category) {
    await waitForImports();
    await onCategoryChange?.(newCategory, form.getDrafts());
  }

  function discardRemovedPhotos() {
    draftFiles.retainPhotos(listDraftPhotos(form.getDrafts()));
  }

  function renderField(field: Field) {
    const entryId = item?.sourceEntryIds[field.id];
    return (
      <FormField
        key={field.id}
        form={form}
        field={field}
        label={entryId ? t('items.editor.initialLabel', { label: field.label }) : field.label}
        isRequired={field.isRequired}
        keyboard={field.id === titleFieldId ? titleKeyboard : undefined}
        footer={item && entryId && <CurrentValueLink item={item} field={field} entryId={entryId} />}
        onChange={field.type === 'photo' ? discardRemovedPhotos : undefined}
        onAddPhotos={(source, maxCount) => addPhotos(field.id, source, maxCount)}
      />
    );
  }

  return (
    <EditorFrame title={title} isDirty={isDirty} onSave={handleSave}>
      <CategoryRow category={category} onChange={onCategoryChange && handleCategoryChange} />
      <Group>{category.fields.map(renderField)}</Group>
    </EditorFrame>
  );
}

interface EditorFrameProps {
  title: string;
  isDirty: boolean;
  onSave: (editor: Editor) => Promise<void>;
  children: ReactNode;
}

/** Holds the saving state, so that its changes do not render the fields again. */
function EditorFrame({ title, isDirty, onSave, children }: EditorFrameProps) {
  const editor = useEditor(isDirty);
  return (
    <FormScreen submitCount={editor.submitCount}>
      <EditorHeader editor={editor} title={title} onSave={() => onSave(editor)} />
      {children}
    </FormScreen>
  );
}
