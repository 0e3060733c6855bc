import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';

import { useKitContext } from './useKitContext';

interface Host {
  id: string;
  /** The number of enclosing hosts. */
  depth: number;
  isModal: boolean;
}

const HostsContext = createContext<Host[]>([]);
const RegisterHostContext = createContext<((host: Host) => () => void) | null>(null);

export function HostRegistryProvider({ children }: { children: ReactNode }) {
  const [hosts, setHosts] = useState<Host[]>([]);
  const registerHost = useCallback((host: Host) => {
    setHosts(current => [...current, host].sort((first, second) => first.depth - second.depth));
    return () => setHosts(current => current.filter(other => other !== host));
  }, []);

  return (
    <RegisterHostContext value={registerHost}>
      <HostsContext value={hosts}>{children}</HostsContext>
    </RegisterHostContext>
  );
}

/** Registers a host while `isFocused`, and returns its position among the focused hosts. */
export function useHostPosition({
  depth,
  isModal,
  isFocused,
}: Omit<Host, 'id'> & { isFocused: boolean }) {
  const id = useId();
  const registerHost = useKitContext(RegisterHostContext);
  const hosts = useContext(HostsContext);

  useLayoutEffect(
    () => (isFocused ? registerHost({ id, depth, isModal }) : undefined),
    [registerHost, id, depth, isModal, isFocused],
  );

  return {
    isInnermost: hosts.at(-1)?.id === id,
    /** True for the topmost host that also encloses the tab bar, if one is visible. */
    isLayerRoot: hosts.findLast(host => host.depth === 0 || host.isModal)?.id === id,
  };
}
