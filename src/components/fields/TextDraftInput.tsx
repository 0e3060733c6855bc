import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { CellSlots } from '../lists/Cell';
import { TextField } from '../lists/TextField';
import type { InputProps } from '../primitives/Input';
import type { DraftInputProps, KeyboardProps } from './inputProps';

type TextDraftType = 'text' | 'amount' | 'number' | 'phone' | 'email' | 'url';

const KEYBOARD_OPTIONS: Record<TextDraftType, Partial<InputProps>> = {
  text: {},
  amount: { keyboardType: 'decimal-pad' },
  // The numeric keyboard of iOS has no minus sign.
  number: {
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    autoCorrect: false,
  },
  phone: { keyboardType: 'phone-pad' },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  url: { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false },
};

interface TextDraftInputProps
  extends DraftInputProps<TextDraftType>, Pick<CellSlots, 'trailing' | 'control'> {
  keyboard?: KeyboardProps;
}

/** Edits the `text` of a draft, on the keyboard that suits its type. */
export function TextDraftInput({
  draft,
  onChange,
  keyboard = {},
  ...rowProps
}: TextDraftInputProps) {
  const { t } = useTranslation();
  const {
    multiline = draft.type === 'text',
    placeholder = t(`fields.placeholders.${draft.type}`),
    onNext,
    ...inputProps
  } = keyboard;
  const hasNextKey = onNext !== undefined && !multiline;

  return (
    <TextField
      {...rowProps}
      {...inputProps}
      {...KEYBOARD_OPTIONS[draft.type]}
      {...(hasNextKey && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: onNext,
      })}
      multiline={multiline}
      placeholder={placeholder}
      value={draft.text}
      onChangeText={text => onChange({ ...draft, text })}
    />
  );
}
