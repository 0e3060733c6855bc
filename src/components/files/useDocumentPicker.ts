import { useState } from 'react';

import type { DocumentPicker } from '../../services/documents';
import { useServices } from '../../services/ServicesContext';
import { useNavigationLock } from '../overlays/NavigationLock';

/** Locks navigation during each call. After an unfinished call, iOS rejects every later one. */
export function useDocumentPicker(): DocumentPicker {
  const { documentPicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  useNavigationLock(isOpen);

  function lockUntilSettled<Result>(result: Promise<Result>): Promise<Result> {
    setIsOpen(true);
    return result.finally(() => setIsOpen(false));
  }

  return {
    pickDocument: () => lockUntilSettled(documentPicker.pickDocument()),
    saveDocument: file => lockUntilSettled(documentPicker.saveDocument(file)),
  };
}
