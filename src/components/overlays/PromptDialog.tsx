import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useServices } from '../../services/ServicesContext';
import { useDialogResult } from './useDialogResult';

type ValidationResult = string | null | undefined;

export interface PromptOptions {
  title: string;
  message?: string;
  /** The input's accessibility label and placeholder. */
  label: string;
  initialValue?: string;
  isSecure?: boolean;
  confirmLabel: string;
  /** Returning a message, or throwing, keeps the dialog open and shows the error. */
  validate?: (text: string) => ValidationResult | Promise<ValidationResult>;
}

interface PromptDialogProps extends PromptOptions {
  onResult: (text: string | null) => void;
}

export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  isSecure = false,
  confirmLabel,
  validate,
  onResult,
}: PromptDialogProps) {
  const { t } = useTranslation();
  const { Dialog } = useServices();
  const getErrorMessage = useErrorMessage();
  const { closeDialog, dialogProps } = useDialogResult(onResult);
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isValidatingRef = useRef(false);

  async function submitText() {
    if (isValidatingRef.current || !dialogProps.isVisible) return;
    isValidatingRef.current = true;
    try {
      const validationMessage = await validate?.(text);
      if (validationMessage) setErrorMessage(validationMessage);
      else closeDialog(text);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isValidatingRef.current = false;
    }
  }

  function handleChangeText(nextText: string) {
    setText(nextText);
    setErrorMessage(undefined);
  }

  function handleSubmit() {
    void submitText();
  }

  return (
    <Dialog
      title={title}
      message={message}
      input={{
        label,
        value: text,
        isSecure,
        errorMessage,
        onChangeText: handleChangeText,
        onSubmit: handleSubmit,
      }}
      buttons={[
        { label: t('common.cancel'), variant: 'cancel', onPress: () => closeDialog(null) },
        { label: confirmLabel, variant: 'default', onPress: handleSubmit },
      ]}
      {...dialogProps}
    />
  );
}
