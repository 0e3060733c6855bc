import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../../../components/lists/Group';
import { Row } from '../../../../components/lists/Row';
import { FormScreen } from '../../../../components/screens/FormScreen';
import { Sheet } from '../../../../components/screens/Sheet';
import { useSheet } from '../../../../components/screens/useSheet';
import { type Category, getTitleField } from '../../../../domain/category';
import type { Field, FieldType } from '../../../../domain/field';
import {
  changeFieldType,
  type FieldEdit,
  validatePendingChoice,
  validateUnit,
} from '../../../../domain/fieldEdit';
import { validateFieldLabel } from '../../../../domain/validateCategory';
import { useFieldDialogs } from '../../hooks/useFieldDialogs';
import { NameField } from '../NameField';
import { ChoiceList } from './ChoiceList';
import { FieldFlagsGroup } from './FieldFlagsGroup';
import { FieldOptionsGroup } from './FieldOptionsGroup';
import { FieldTypeRow } from './FieldTypeRow';

interface FieldSheetProps {
  category: Category;
  initialEdit: FieldEdit;
  onDone: (edit: FieldEdit) => void;
  onDelete: () => void;
  /** Called after `onClose`, if the user adds a field instead of retyping one that has values. */
  onAddField: (type: FieldType) => unknown;
  onClose: () => void;
}

export function FieldSheet({
  category,
  initialEdit,
  onDone,
  onDelete,
  onAddField,
  onClose,
}: FieldSheetProps) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const [edit, setEdit] = useState(initialEdit);
  const { field } = edit;
  const { confirmTypeChange, confirmDeletion } = useFieldDialogs(field.id);
  // Fixed at mount: Done adds a new field to `category` while the sheet is still closing.
  const [isNew] = useState(() => !category.fields.some(({ id }) => id === field.id));
  const isTitle = field.id === getTitleField(category).id;
  const labelIssue = validateFieldLabel(field, category);

  function setField(newField: Field) {
    setEdit({ ...edit, field: newField });
  }

  function submitEdit(afterClose?: () => unknown) {
    if (labelIssue || validateUnit(field) || validatePendingChoice(edit)) return;
    onDone(edit);
    sheet.close(afterClose);
  }

  async function handleTypeChange(type: FieldType) {
    if (type === field.type) return;
    const decision = await confirmTypeChange(type);
    if (decision === 'changeType') setEdit(changeFieldType(edit, type, initialEdit));
    if (decision === 'addField') await sheet.submitForm(() => submitEdit(() => onAddField(type)));
  }

  async function handleDelete() {
    if (await confirmDeletion(initialEdit.field.label)) {
      onDelete();
      sheet.close();
    }
  }

  const header = (
    <Group footer={isTitle ? t('categories.field.titleHint') : undefined}>
      <NameField
        label={t('categories.field.label')}
        placeholder={isTitle ? undefined : t(`categories.labelPlaceholders.${field.type}`)}
        value={field.label}
        issue={labelIssue}
        isSubmitted={sheet.submitCount > 0}
        onChangeText={label => setField({ ...field, label })}
      />
      {!isTitle && <FieldTypeRow value={field.type} onChange={handleTypeChange} />}
    </Group>
  );
  const footer = !isTitle && (
    <>
      <FieldFlagsGroup category={category} edit={edit} onChange={setEdit} />
      {!isNew && (
        <Group>
          <Row title={t('categories.field.deleteField')} isDestructive onPress={handleDelete} />
        </Group>
      )}
    </>
  );

  return (
    <Sheet
      sheet={sheet}
      title={t(isNew ? 'categories.field.newField' : 'categories.field.editField')}
      isDirty={JSON.stringify(edit) !== JSON.stringify(initialEdit)}
      onDone={() => submitEdit()}
    >
      {field.type === 'dropdown' ? (
        <ChoiceList
          edit={edit}
          submitCount={sheet.submitCount}
          header={header}
          footer={footer}
          onChange={setEdit}
        />
      ) : (
        <FormScreen submitCount={sheet.submitCount}>
          {header}
          <FieldOptionsGroup category={category} field={field} onChange={setField} />
          {footer}
        </FormScreen>
      )}
    </Sheet>
  );
}
