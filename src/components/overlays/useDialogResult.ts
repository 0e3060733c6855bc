import { useEffect, useEffectEvent, useState } from 'react';

/** Holds a dialog's first result until the dialog is hidden, when another modal can be presented. */
export function useDialogResult<Result>(onResult: (result: Result | null) => void) {
  const [pending, setPending] = useState<{ result: Result | null } | null>(null);

  function closeDialog(result: Result | null) {
    setPending(current => current ?? { result });
  }

  function handleHidden() {
    if (pending) onResult(pending.result);
  }

  // The host can unmount during the closing animation, in which case onHidden is never called.
  const handleUnmount = useEffectEvent(handleHidden);
  useEffect(() => () => handleUnmount(), []);

  return {
    closeDialog,
    dialogProps: {
      isVisible: pending === null,
      onRequestClose: () => closeDialog(null),
      onHidden: handleHidden,
    },
  };
}
