import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type HeaderAction, HeaderActions } from './HeaderActions';
import { HeaderBar } from './HeaderBar';

interface HeaderProps {
  title: string;
  /** Replaces the back button. */
  left?: readonly HeaderAction[];
  right?: readonly HeaderAction[];
}

/** Configures the enclosing stack screen's native header. The props need no memoization. */
export function Header({ title, left = [], right = [] }: HeaderProps) {
  const navigation = useNavigation();

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useActionsOption('headerLeft', left);
  useActionsOption('headerRight', right);
  return null;
}

/** Replaces the native header, including a large title, with a compact bar while it is mounted. */
export function SelectionHeader({ title, left = [], right = [] }: HeaderProps) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const leftActions = useStableActions(left);
  const rightActions = useStableActions(right);

  useLayoutEffect(() => {
    navigation.setOptions({
      header: () => (
        <HeaderBar title={title} left={leftActions} right={rightActions} topInset={top} />
      ),
    });
    return () => navigation.setOptions({ header: undefined });
  }, [navigation, title, leftActions, rightActions, top]);
  return null;
}

function useActionsOption(
  optionName: 'headerLeft' | 'headerRight',
  actions: readonly HeaderAction[],
) {
  const navigation = useNavigation();
  const stableActions = useStableActions(actions);

  useLayoutEffect(() => {
    if (stableActions.length === 0) return undefined;
    navigation.setOptions({ [optionName]: () => <HeaderActions actions={stableActions} /> });
    return () => navigation.setOptions({ [optionName]: undefined });
  }, [navigation, optionName, stableActions]);
}

/**
 * Returns actions whose identity changes only with their appearance, and which call the latest
 * handlers. A new identity on every render would call setOptions in a loop.
 */
function useStableActions(actions: readonly HeaderAction[]): HeaderAction[] {
  const latestActionsRef = useRef(actions);
  useLayoutEffect(() => {
    latestActionsRef.current = actions;
  });

  const appearancesJson = JSON.stringify(actions);
  return useMemo(() => {
    const appearances = JSON.parse(appearancesJson) as Omit<HeaderAction, 'onPress'>[];
    return appearances.map((appearance, index) => ({
      ...appearance,
      onPress: () => latestActionsRef.current[index]?.onPress(),
    }));
  }, [appearancesJson]);
}
