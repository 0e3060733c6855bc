import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/lists/ActionRow';
import { ReorderableList } from '../../../components/lists/ReorderableList';
import { useDialog } from '../../../components/overlays/useDialog';
import { EditorHeader } from '../../../components/screens/EditorHeader';
import { type Category, createField, getTitleField } from '../../../domain/category';
import { applyFieldEdit, removeField } from '../../../domain/categoryEdit';
import { type Field, type FieldType, getDefaultConfiguration } from '../../../domain/field';
import { createFieldEdit, type FieldEdit } from '../../../domain/fieldEdit';
import { MAX_FIELD_COUNT } from '../../../domain/limits';
import { useServices } from '../../../services/ServicesContext';
import { useCategoryForm } from '../hooks/useCategoryForm';
import { AppearanceGroup } from './AppearanceGroup';
import { DeleteCategoryGroup } from './DeleteCategoryGroup';
import { FieldRow } from './FieldRow';
import { FieldSheet } from './fieldSheet/FieldSheet';
import { RepeatGroup } from './RepeatGroup';

interface CategoryFormProps {
  initialCategory: Category;
  isNew: boolean;
}

export function CategoryForm({ initialCategory, isNew }: CategoryFormProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dialog = useDialog();
  const { edit, setEdit, setCategory, nameIssue, editor, handleSave } = useCategoryForm(
    initialCategory,
    isNew,
  );
  const [openFieldEdit, setOpenFieldEdit] = useState<FieldEdit | null>(null);
  const { category } = edit;
  const titleField = getTitleField(category);
  const otherFields = useMemo(() => category.fields.slice(1), [category.fields]);

  function openField(field: Field) {
    // The sheet shows the effective flag, which is off while the category is not repeatable.
    const isRepeatable = field.isRepeatable && category.isRepeatable;
    setOpenFieldEdit(createFieldEdit({ ...field, isRepeatable }, edit.choiceRenames[field.id]));
  }

  async function openNewField(type: FieldType, { isRepeatable = false } = {}) {
    if (category.fields.length >= MAX_FIELD_COUNT) {
      await dialog.alert({
        title: t('categories.editor.fieldLimitTitle'),
        message: t('errors.tooManyFields', { max: MAX_FIELD_COUNT }),
      });
      return;
    }
    const configuration = { ...getDefaultConfiguration(type), isRepeatable };
    setOpenFieldEdit(createFieldEdit(createField('', configuration, clock.now())));
  }

  return (
    <>
      <EditorHeader
        editor={editor}
        title={t(isNew ? 'categories.newCategory' : 'categories.editCategory')}
        onSave={handleSave}
      />
      <ReorderableList
        submitCount={editor.submitCount}
        header={
          <AppearanceGroup
            category={category}
            nameIssue={nameIssue}
            isSubmitted={editor.submitCount > 0}
            onChange={setCategory}
          />
        }
        groupHeader={t('categories.editor.fields')}
        firstRow={<FieldRow category={category} field={titleField} onPress={openField} />}
        items={otherFields}
        getKey={field => field.id}
        getLabel={field => field.label}
        renderRow={(field, handle) => (
          <FieldRow category={category} field={field} handle={handle} onPress={openField} />
        )}
        onReorder={fields => setCategory({ ...category, fields: [titleField, ...fields] })}
        lastRow={
          <ActionRow label={t('categories.editor.addField')} onPress={() => openNewField('text')} />
        }
        footer={
          <>
            <RepeatGroup
              category={category}
              onChange={setCategory}
              onAddRepeatableField={() => openNewField('number', { isRepeatable: true })}
            />
            {!isNew && <DeleteCategoryGroup category={initialCategory} editor={editor} />}
          </>
        }
      />
      {openFieldEdit && (
        <FieldSheet
          key={openFieldEdit.field.id}
          category={category}
          initialEdit={openFieldEdit}
          onDone={fieldEdit => setEdit(applyFieldEdit(edit, fieldEdit))}
          onDelete={() => setEdit(removeField(edit, openFieldEdit.field.id))}
          onAddField={openNewField}
          onClose={() => setOpenFieldEdit(null)}
        />
      )}
    </>
  );
}
