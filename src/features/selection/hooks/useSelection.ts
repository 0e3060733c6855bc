import { useCallback, useState } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { useOnMutationSuccess } from '../../../store/useOnMutationSuccess';

const NO_IDS: ReadonlySet<string> = new Set();

export interface Selection {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** Replaces the selected items. Selection mode starts even if `itemIds` is empty. */
  selectItems: (itemIds: readonly string[]) => void;
  toggleItem: (itemId: string) => void;
  handleLongPress: (itemId: string) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const endSelection = useCallback(() => setSelectedIds(null), []);
  // A write completes the bulk action, and can take selected items out of the list.
  useOnMutationSuccess(endSelection);

  const toggleItem = useCallback((itemId: string) => {
    setSelectedIds(currentIds => {
      const newIds = new Set(currentIds);
      if (newIds.has(itemId)) newIds.delete(itemId);
      else newIds.add(itemId);
      return newIds;
    });
  }, []);

  const handleLongPress = useCallback(
    (itemId: string) => {
      haptics.playLightImpact();
      toggleItem(itemId);
    },
    [haptics, toggleItem],
  );

  return {
    isSelecting: selectedIds !== null,
    selectedIds: selectedIds ?? NO_IDS,
    selectItems: itemIds => setSelectedIds(new Set(itemIds)),
    toggleItem,
    handleLongPress,
    endSelection,
  };
}
