import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '../lists/SelectRow';
import type { DraftInputProps } from './inputProps';

interface DropdownInputProps extends DraftInputProps<'dropdown'> {
  choices: readonly string[];
}

export function DropdownInput({
  label,
  isRequired,
  hint,
  choices,
  draft,
  onChange,
  ...rowProps
}: DropdownInputProps) {
  const { t } = useTranslation();
  // A removed choice stays on offer while the editor is open, so that replacing it can be undone.
  const [initialText] = useState(draft.text);
  const removedChoices = [...new Set([initialText, draft.text])].filter(
    text => text !== '' && !choices.includes(text),
  );

  return (
    <SelectRow
      {...rowProps}
      title={label}
      subtitle={[isRequired && t('common.required'), hint].filter(Boolean).join(' · ')}
      options={[
        { value: '', label: t('common.notSet') },
        ...choices.map(choice => ({ value: choice, label: choice })),
        ...removedChoices.map(choice => ({
          value: choice,
          label: t('format.removedChoice', { choice }),
        })),
      ]}
      value={draft.text}
      onChange={text => onChange({ ...draft, text })}
    />
  );
}
