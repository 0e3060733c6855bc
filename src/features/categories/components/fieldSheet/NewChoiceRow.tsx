import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '../../../../components/lists/TextField';
import { IconButton } from '../../../../components/primitives/IconButton';
import {
  addPendingChoice,
  type FieldEdit,
  validatePendingChoice,
} from '../../../../domain/fieldEdit';
import { useIssueMessage } from '../../../../i18n/useIssueMessage';

interface NewChoiceRowProps {
  edit: FieldEdit;
  /** True after the first attempt to submit the sheet. */
  isSubmitted: boolean;
  onChange: (edit: FieldEdit) => void;
}

/** The return key adds the choice and keeps the keyboard open for the next one. */
export function NewChoiceRow({ edit, isSubmitted, onChange }: NewChoiceRowProps) {
  const { t } = useTranslation();
  const getIssueMessage = useIssueMessage();
  const inputRef = useRef<TextInput>(null);
  const [isRejected, setIsRejected] = useState(false);
  const issue = validatePendingChoice(edit);

  function handleAdd() {
    setIsRejected(issue !== null && edit.pendingChoice !== '');
    if (!issue) onChange(addPendingChoice(edit));
    inputRef.current?.focus();
  }

  function handleChangeText(pendingChoice: string) {
    setIsRejected(false);
    onChange({ ...edit, pendingChoice });
  }

  return (
    <TextField
      ref={inputRef}
      label={t('categories.choices.newChoice')}
      placeholder={t('categories.choices.name')}
      value={edit.pendingChoice}
      error={issue && (isRejected || isSubmitted) ? getIssueMessage(issue) : undefined}
      returnKeyType="next"
      submitBehavior="submit"
      control={
        <IconButton icon="plus-circle" label={t('categories.choices.add')} onPress={handleAdd} />
      }
      onChangeText={handleChangeText}
      onSubmitEditing={handleAdd}
    />
  );
}
