import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/lists/TextField';
import { validateTabName } from '../../../domain/tabDraft';
import { useIssueMessage } from '../../../i18n/useIssueMessage';

interface TabNameFieldProps {
  name: string;
  isSubmitted: boolean;
  onChange: (name: string) => void;
}

export function TabNameField({ name, isSubmitted, onChange }: TabNameFieldProps) {
  const { t } = useTranslation();
  const getIssueMessage = useIssueMessage();
  const [isTouched, setIsTouched] = useState(false);
  const issue = isSubmitted || isTouched ? validateTabName(name) : null;

  return (
    <TextField
      label={t('tabs.builder.name')}
      placeholder={t('tabs.builder.namePlaceholder')}
      returnKeyType="done"
      value={name}
      error={issue ? getIssueMessage(issue) : undefined}
      onChangeText={onChange}
      // Leaving the name for later is not an error until Save.
      onBlur={() => setIsTouched(name !== '')}
    />
  );
}
