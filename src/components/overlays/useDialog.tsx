import { useMemo } from 'react';

import { ChoiceDialog, type ChoiceOptions } from './ChoiceDialog';
import { usePresentModal } from './ModalQueue';
import { PromptDialog, type PromptOptions } from './PromptDialog';

interface AlertOptions {
  title: string;
  message?: string;
}

interface ConfirmOptions extends AlertOptions {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Each function resolves after its dialog is hidden, so another modal can follow at once. */
export function useDialog() {
  const presentModal = usePresentModal();

  return useMemo(() => {
    /** Resolves with null if the user cancels. */
    function choose<const Value>(options: ChoiceOptions<Value>): Promise<Value | null> {
      return presentModal<Value>(getDialogKey(options), onResult => (
        <ChoiceDialog {...options} onResult={onResult} />
      ));
    }

    /** Resolves with null if the user cancels. */
    function prompt(options: PromptOptions): Promise<string | null> {
      return presentModal<string>(getDialogKey(options), onResult => (
        <PromptDialog {...options} onResult={onResult} />
      ));
    }

    async function confirm({
      confirmLabel,
      isDestructive,
      ...options
    }: ConfirmOptions): Promise<boolean> {
      const choices = [{ label: confirmLabel, value: true, isDestructive }];
      return (await choose({ ...options, choices })) ?? false;
    }

    async function alert(options: AlertOptions): Promise<void> {
      await choose({ ...options, choices: [] });
    }

    return { alert, choose, confirm, prompt };
  }, [presentModal]);
}

function getDialogKey({ title, message }: AlertOptions): string {
  return JSON.stringify([title, message]);
}
