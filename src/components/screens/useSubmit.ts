import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useShowError } from '../overlays/useShowError';

/** Runs one submit handler at a time, dismisses the keyboard, and shows a failure. */
export function useSubmit() {
  const showError = useShowError();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitCount, setSubmitCount] = useState(0);
  // A second tap can arrive before isSubmitting is rendered.
  const isSubmittingRef = useRef(false);

  async function submitForm(onSubmit: () => unknown): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    Keyboard.dismiss();
    try {
      await onSubmit();
    } catch (error) {
      showError(error);
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
      setSubmitCount(count => count + 1);
    }
  }

  return { isSubmitting, submitCount, submitForm };
}
