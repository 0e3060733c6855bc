import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

// Leaves the label and the input above an error message visible.
const SCROLL_MARGIN = 160;

const MessagesByAnchorContext = createContext<Map<View, string> | null>(null);

interface ErrorScrollAreaProps {
  submitCount?: number;
  onScrollTo: (offset: number) => void;
  children: ReactNode;
}

/** Scrolls to and announces the first InlineError. Must start at the top of the scroll content. */
export function ErrorScrollArea({ submitCount = 0, onScrollTo, children }: ErrorScrollAreaProps) {
  const containerRef = useRef<View>(null);
  const [messagesByAnchor] = useState(() => new Map<View, string>());

  const revealFirstError = useEffectEvent(async () => {
    const container = containerRef.current;
    if (!container) return;
    const errors = await Promise.all(
      [...messagesByAnchor].map(async ([anchor, message]) => ({
        message,
        top: await measureTop(anchor, container),
      })),
    );
    const [firstError] = errors.sort((first, second) => first.top - second.top);
    if (!firstError) return;
    onScrollTo(Math.max(firstError.top - SCROLL_MARGIN, 0));
    AccessibilityInfo.announceForAccessibility(firstError.message);
  });

  useEffect(() => {
    if (submitCount > 0) void revealFirstError();
  }, [submitCount]);

  return (
    <View ref={containerRef} collapsable={false}>
      <MessagesByAnchorContext value={messagesByAnchor}>{children}</MessagesByAnchorContext>
    </View>
  );
}

/** Returns a ref that registers its view with the enclosing ErrorScrollArea, if there is one. */
export function useErrorAnchor(message: string) {
  const messagesByAnchor = useContext(MessagesByAnchorContext);
  const anchorRef = useRef<View>(null);

  useLayoutEffect(() => {
    const anchor = anchorRef.current;
    if (!anchor) return undefined;
    messagesByAnchor?.set(anchor, message);
    return () => {
      messagesByAnchor?.delete(anchor);
    };
  }, [message, messagesByAnchor]);

  return anchorRef;
}

function measureTop(view: View, container: View): Promise<number> {
  return new Promise(resolve => {
    view.measureLayout(
      container,
      (_left, top) => resolve(top),
      () => resolve(0),
    );
  });
}
