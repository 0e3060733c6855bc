import {
  createContext,
  Fragment,
  type ReactNode,
  useCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { useNavigationLock } from './NavigationLock';
import { useKitContext } from './useKitContext';

interface ModalRequest {
  id: number;
  element: ReactNode;
}

/**
 * Queues a modal and resolves with its result. A request whose `key` is already queued, as after a
 * double tap, resolves with null.
 */
type PresentModal = <Result>(
  key: string,
  renderModal: (onResult: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

const PresentModalContext = createContext<PresentModal | null>(null);
const CurrentRequestContext = createContext<ModalRequest | undefined>(undefined);

export function ModalQueueProvider({ children }: { children: ReactNode }) {
  const [requests, setRequests] = useState<ModalRequest[]>([]);
  const idsByKeyRef = useRef(new Map<string, number>());
  const nextIdRef = useRef(0);
  useNavigationLock(requests.length > 0);

  const presentModal = useCallback<PresentModal>((key, renderModal) => {
    const idsByKey = idsByKeyRef.current;
    if (idsByKey.has(key)) return Promise.resolve(null);
    const id = nextIdRef.current++;
    idsByKey.set(key, id);
    Keyboard.dismiss();

    return new Promise(resolve => {
      const element = renderModal(result => {
        if (idsByKey.get(key) !== id) return;
        idsByKey.delete(key);
        setRequests(current => current.filter(request => request.id !== id));
        resolve(result);
      });
      setRequests(current => [...current, { id, element }]);
    });
  }, []);

  return (
    <PresentModalContext value={presentModal}>
      <CurrentRequestContext value={requests[0]}>{children}</CurrentRequestContext>
    </PresentModalContext>
  );
}

export function usePresentModal(): PresentModal {
  return useKitContext(PresentModalContext);
}

export function ModalOutlet() {
  const request = useContext(CurrentRequestContext);
  return request ? <Fragment key={request.id}>{request.element}</Fragment> : null;
}
