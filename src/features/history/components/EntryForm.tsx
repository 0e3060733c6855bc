import { useTranslation } from 'react-i18next';

import { FormField } from '../../../components/fields/FormField';
import { DateField } from '../../../components/lists/DateField';
import { Group } from '../../../components/lists/Group';
import { Row } from '../../../components/lists/Row';
import { useSnackbar } from '../../../components/overlays/useSnackbar';
import { EditorHeader } from '../../../components/screens/EditorHeader';
import { FormScreen } from '../../../components/screens/FormScreen';
import { useEditor } from '../../../components/screens/useEditor';
import type { Field } from '../../../domain/field';
import { isRequiredInEntry } from '../../../domain/history/entryContent';
import type { RepeatEntry } from '../../../domain/item';
import type { LoadedItem } from '../../items/components/ItemLoader';
import { useSaveEntryMutation } from '../api';
import { useDeleteEntry } from '../hooks/useDeleteEntry';
import { useEntryForm } from '../hooks/useEntryForm';
import type { SaveEntryInput } from '../operations/saveEntry';
import { PreviousValueChip } from './PreviousValueChip';

interface EntryFormProps extends LoadedItem {
  /** Omitted for a new entry. */
  entry?: RepeatEntry;
}

export function EntryForm({ item, category, entry }: EntryFormProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [saveEntry] = useSaveEntryMutation();
  const deleteEntry = useDeleteEntry();
  const { form, valueFields, noteField, alertFields, day, setDay, isDirty, submitForm } =
    useEntryForm(item, category, entry);
  const editor = useEditor(isDirty);

  function buildUndoAction({ id, itemId, day: oldDay, values, note }: RepeatEntry) {
    return {
      label: t('common.undo'),
      onPress: () => saveEntry({ itemId, entryId: id, day: oldDay, values, note }).unwrap(),
    };
  }

  async function handleSave(input: SaveEntryInput) {
    if (!entry || isDirty) {
      await saveEntry(input).unwrap();
      showSnackbar(
        t(entry ? 'history.entries.saved' : 'history.entries.added'),
        entry && buildUndoAction(entry),
      );
    }
    editor.close();
  }

  async function handleDelete(entryId: string) {
    await deleteEntry(entryId);
    editor.close();
  }

  function renderValueField(field: Field, index: number) {
    const previousValue = entry ? undefined : item.currentValues[field.id];
    return (
      <FormField
        key={field.id}
        form={form}
        field={field}
        isRequired={isRequiredInEntry(category, field)}
        keyboard={{ autoFocus: !entry && index === 0 }}
        footer={
          previousValue && <PreviousValueChip form={form} field={field} value={previousValue} />
        }
      />
    );
  }

  return (
    <FormScreen submitCount={editor.submitCount}>
      <EditorHeader
        editor={editor}
        title={t(entry ? 'history.editor.editTitle' : 'history.editor.createTitle')}
        onSave={() => submitForm(handleSave)}
      />
      <Group header={item.title}>
        <DateField label={t('history.editor.date')} value={day} onChange={setDay} />
        {valueFields.map(renderValueField)}
        <FormField form={form} field={noteField} />
      </Group>
      {alertFields.length > 0 && (
        <Group
          header={t('history.editor.alertDates')}
          footer={t('history.editor.alertDatesFooter')}
        >
          {alertFields.map(field => (
            <FormField key={field.id} form={form} field={field} />
          ))}
        </Group>
      )}
      {entry && (
        <Group>
          <Row
            isDestructive
            title={t('history.editor.delete')}
            onPress={() => editor.save(() => handleDelete(entry.id))}
          />
        </Group>
      )}
    </FormScreen>
  );
}
