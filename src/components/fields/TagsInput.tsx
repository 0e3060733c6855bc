import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextInput } from 'react-native';

import { normalizeTags, splitTags } from '../../domain/tags';
import { validateValue } from '../../domain/validateValue';
import { LabeledRow } from '../lists/LabeledRow';
import { Chip } from '../primitives/Chip';
import { ChipRow } from '../primitives/ChipRow';
import { Input } from '../primitives/Input';
import type { DraftInputProps, KeyboardProps } from './inputProps';
import { TagSuggestions } from './TagSuggestions';

// The input fills the rest of the last line of chips, or wraps if less than flexBasis is left.
const INPUT_STYLE = { flexGrow: 1, flexBasis: 96 };

interface TagsInputProps extends DraftInputProps<'tags'> {
  keyboard?: KeyboardProps;
}

/**
 * Only the return key or a suggestion turns text into chips. Doing so at a typed comma would
 * interrupt Korean and Japanese composition.
 */
export function TagsInput({ draft, onChange, keyboard = {}, ...rowProps }: TagsInputProps) {
  const { t } = useTranslation();
  const { ref, autoFocus, onBlur, onNext } = keyboard;
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  // Suggestions stay after a blur, so that the row that the user pressed next does not move.
  const [hasSuggestions, setHasSuggestions] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const pendingTags = splitTags(draft.pendingText);

  function addTags(newTags: string[]) {
    const tags = normalizeTags([...draft.tags, ...newTags]);
    if (validateValue({ type: 'tags', tags })) {
      // The text stays editable, and the form's blur validation names the limit.
      onBlur?.();
    } else {
      onChange({ type: 'tags', tags, pendingText: '' });
    }
  }

  function removeTag(removedTag: string) {
    onChange({ ...draft, tags: draft.tags.filter(tag => tag !== removedTag) });
  }

  function handleReturnKey() {
    if (draft.pendingText !== '') addTags(pendingTags);
    else if (onNext) onNext();
    else inputRef.current?.blur();
  }

  function handleFocus() {
    setIsFocused(true);
    setHasSuggestions(true);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <LabeledRow {...rowProps} labelTone={isFocused ? 'accent' : 'secondary'}>
        <ChipRow>
          {draft.tags.map(tag => (
            <Chip key={tag} placement="surface" label={tag} onRemove={() => removeTag(tag)} />
          ))}
          <Input
            ref={inputRef}
            label={rowProps.label}
            accessibilityHint={rowProps.error ?? rowProps.hint}
            placeholder={t('fields.placeholders.tags')}
            autoFocus={autoFocus}
            autoCapitalize="none"
            returnKeyType={onNext ? 'next' : 'done'}
            submitBehavior="submit"
            style={INPUT_STYLE}
            value={draft.pendingText}
            onChangeText={pendingText => onChange({ ...draft, pendingText })}
            onSubmitEditing={handleReturnKey}
            onFocus={handleFocus}
            onBlur={handleBlur}
          />
        </ChipRow>
        {hasSuggestions && (
          <TagSuggestions
            query={pendingTags.at(-1) ?? ''}
            chosenTags={draft.tags}
            onSelect={tag => addTags([...pendingTags.slice(0, -1), tag])}
          />
        )}
      </LabeledRow>
    </Pressable>
  );
}
