import { useTranslation } from 'react-i18next';

import type { DialogButton } from '../../services/components';
import { useServices } from '../../services/ServicesContext';
import { useDialogResult } from './useDialogResult';

export interface ChoiceOptions<Value> {
  title: string;
  message?: string;
  /** Without choices, the dialog has a single OK button. */
  choices: readonly { label: string; value: Value; isDestructive?: boolean }[];
  cancelLabel?: string;
}

interface ChoiceDialogProps<Value> extends ChoiceOptions<Value> {
  onResult: (value: Value | null) => void;
}

export function ChoiceDialog<Value>({
  title,
  message,
  choices,
  cancelLabel,
  onResult,
}: ChoiceDialogProps<Value>) {
  const { t } = useTranslation();
  const { Dialog } = useServices();
  const { closeDialog, dialogProps } = useDialogResult(onResult);

  const cancelButton: DialogButton = {
    label: cancelLabel ?? t(choices.length === 0 ? 'common.ok' : 'common.cancel'),
    variant: choices.length === 0 ? 'default' : 'cancel',
    onPress: () => closeDialog(null),
  };
  const choiceButtons = choices.map<DialogButton>(({ label, value, isDestructive }) => ({
    label,
    variant: isDestructive ? 'destructive' : 'default',
    onPress: () => closeDialog(value),
  }));
  // Two buttons form a row that starts with Cancel; more form a column that ends with it.
  const buttons =
    choices.length > 1 ? [...choiceButtons, cancelButton] : [cancelButton, ...choiceButtons];

  return <Dialog title={title} message={message} buttons={buttons} {...dialogProps} />;
}
