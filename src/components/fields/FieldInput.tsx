import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { Field } from '../../domain/field';
import type { FieldDraft } from '../../domain/fieldDraft';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { DateField } from '../lists/DateField';
import { CheckboxRow, SwitchRow } from '../lists/ToggleRows';
import { Text } from '../primitives/Text';
import { AlertDateInput } from './AlertDateInput';
import { CurrencyChip } from './CurrencyChip';
import { DropdownInput } from './DropdownInput';
import type { InputRowProps, KeyboardProps } from './inputProps';
import { type AddPhotos, PhotoInput } from './PhotoInput';
import { TagsInput } from './TagsInput';
import { TextDraftInput } from './TextDraftInput';

export interface FieldInputProps extends Partial<InputRowProps> {
  /** Supplies the default label, the unit, the choices and the photo limit. */
  field: Field;
  /** Its type selects the input. */
  draft: FieldDraft;
  keyboard?: KeyboardProps;
  onChange: (draft: FieldDraft) => void;
  onAddPhotos?: AddPhotos;
}

/** The row of a group that edits one field. */
export function FieldInput({
  field,
  label,
  draft,
  keyboard,
  onChange,
  onAddPhotos,
  ...rowProps
}: FieldInputProps): ReactElement {
  const props = { ...rowProps, label: label ?? field.label, onChange };

  switch (draft.type) {
    case 'text':
    case 'phone':
    case 'email':
    case 'url':
      return (
        <TextDraftInput {...props} draft={{ ...draft, type: draft.type }} keyboard={keyboard} />
      );
    case 'tags':
      return <TagsInput {...props} draft={draft} keyboard={keyboard} />;
    case 'amount': {
      const currencyChip = (
        <CurrencyChip
          label={props.label}
          currency={draft.currency}
          onChange={currency => onChange({ ...draft, currency })}
        />
      );
      return <TextDraftInput {...props} draft={draft} keyboard={keyboard} control={currencyChip} />;
    }
    case 'number': {
      const unit = field.type === 'number' && <Unit>{field.options.unit}</Unit>;
      return <TextDraftInput {...props} draft={draft} keyboard={keyboard} trailing={unit} />;
    }
    case 'date':
      return (
        <DateField
          {...props}
          value={draft.day}
          onChange={day => onChange({ ...draft, day })}
          onClear={() => onChange({ ...draft, day: null })}
        />
      );
    case 'alertDate':
      return <AlertDateInput {...props} draft={draft} />;
    case 'photo': {
      const maxCount = field.type === 'photo' ? field.options.maxPhotos : MAX_PHOTO_COUNT;
      return <PhotoInput {...props} draft={draft} maxCount={maxCount} onAddPhotos={onAddPhotos} />;
    }
    case 'dropdown': {
      const choices = field.type === 'dropdown' ? field.options.choices : [];
      return <DropdownInput {...props} draft={{ ...draft, type: draft.type }} choices={choices} />;
    }
    case 'switch':
    case 'checkbox': {
      const ToggleRow = draft.type === 'switch' ? SwitchRow : CheckboxRow;
      return (
        <ToggleRow
          title={props.label}
          subtitle={rowProps.hint}
          error={rowProps.error}
          footer={rowProps.footer}
          value={draft.isOn ?? false}
          onChange={isOn => onChange({ ...draft, isOn })}
        />
      );
    }
  }
}

const Unit = styled(Text).attrs({ tone: 'secondary', numberOfLines: 2 })`
  max-width: 40%;
`;
