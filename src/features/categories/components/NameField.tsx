import { useState } from 'react';

import { TextField, type TextFieldProps } from '../../../components/lists/TextField';
import type { ValidationIssue } from '../../../domain/validation';
import { useIssueMessage } from '../../../i18n/useIssueMessage';

interface NameFieldProps extends Omit<TextFieldProps, 'error' | 'onBlur'> {
  value: string;
  issue: ValidationIssue | null;
  /** True after the first attempt to submit the enclosing form. */
  isSubmitted: boolean;
  onChangeText: (text: string) => void;
}

/** Takes the focus if it starts empty. Until a submit, it hides `issue` while the user types. */
export function NameField({ value, issue, isSubmitted, onChangeText, ...props }: NameFieldProps) {
  const getIssueMessage = useIssueMessage();
  const [isInitiallyEmpty] = useState(value === '');
  const [isTyping, setIsTyping] = useState(false);
  const isIssueVisible = isSubmitted || (!isTyping && value !== '');

  return (
    <TextField
      {...props}
      value={value}
      autoFocus={isInitiallyEmpty}
      error={issue && isIssueVisible ? getIssueMessage(issue) : undefined}
      onBlur={() => setIsTyping(false)}
      onChangeText={text => {
        setIsTyping(true);
        onChangeText(text);
      }}
    />
  );
}
