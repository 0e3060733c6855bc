import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import type { FieldType } from '../../domain/field';
import type { DraftOfType } from '../../domain/fieldDraft';
import type { LabeledContent } from '../lists/LabeledRow';
import type { InputProps } from '../primitives/Input';

export type InputRowProps = Pick<
  LabeledContent,
  'label' | 'isRequired' | 'hint' | 'error' | 'footer'
>;

export interface DraftInputProps<Type extends FieldType> extends InputRowProps {
  draft: DraftOfType<Type>;
  onChange: (draft: DraftOfType<Type>) => void;
}

/** Applies to the field types that are typed on a keyboard. */
export interface KeyboardProps extends Pick<InputProps, 'autoFocus' | 'multiline' | 'placeholder'> {
  ref?: Ref<TextInput>;
  onBlur?: () => void;
  /** Makes the return key a Next key. Multiline text keeps the key for line breaks. */
  onNext?: () => void;
}
