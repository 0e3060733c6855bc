import { createContext } from 'react';

import type { Action } from '../primitives/Button';
import { useKitContext } from './useKitContext';

export interface MenuAction extends Action {
  isDestructive?: boolean;
}

export type ShowActionMenu = (actions: readonly MenuAction[], title?: string) => void;

export const ActionMenuContext = createContext<ShowActionMenu | null>(null);

/** The menu adds Cancel, and calls the chosen action's `onPress` after it has closed. */
export function useActionMenu(): ShowActionMenu {
  return useKitContext(ActionMenuContext);
}
