import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

const FADE_IN_STYLE = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDelay: 200,
  animationDuration: 150,
  animationFillMode: 'backwards',
} as const;

/** Stays transparent at first, so that an indicator for a fast operation never flashes. */
export function DelayedFadeIn({ style, ...props }: ViewProps) {
  return <Animated.View style={[style, FADE_IN_STYLE]} {...props} />;
}
