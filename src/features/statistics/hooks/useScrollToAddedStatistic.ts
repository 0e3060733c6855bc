import { useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns ScrollView props that reveal a new statistic, which is added far below the fold. */
export function useScrollToAddedStatistic(statisticIds: string[] | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  const knownIdsRef = useRef<Set<string>>(null);

  function handleContentSizeChange() {
    if (!statisticIds) return;
    const knownIds = (knownIdsRef.current ??= new Set(statisticIds));
    const lastId = statisticIds.at(-1);
    if (lastId !== undefined && !knownIds.has(lastId)) {
      knownIds.add(lastId);
      scrollRef.current?.scrollToEnd();
    }
  }

  return { ref: scrollRef, onContentSizeChange: handleContentSizeChange };
}
