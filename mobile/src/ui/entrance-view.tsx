import { useMotify } from 'moti/author';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { ReduceMotion } from 'react-native-reanimated';
import { FADE_DURATION_MS, useReduceMotion } from './reduce-motion';

const STAGGER_DELAY_MS = 40;
const MAX_ANIMATED_ITEM_COUNT = 8;
const RISE_DISTANCE = 14;

// Without ReduceMotion.Never, Reanimated skips fades too.
const FADE = {
  type: 'timing',
  duration: FADE_DURATION_MS,
  reduceMotion: ReduceMotion.Never,
} as const;
const SPRING = { type: 'spring', mass: 1, damping: 20, stiffness: 180 } as const;

interface EntranceViewProps {
  /** Position in a list. It sets the delay; items after the first eight do not animate. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Rises and fades in once on mount. Under reduce motion it only fades, with no delay. */
export function EntranceView({ index = 0, style, children }: EntranceViewProps): ReactElement {
  const isReduceMotionEnabled = useReduceMotion();
  const delay = index * STAGGER_DELAY_MS;
  const initialStyle = { opacity: 0, translateY: isReduceMotionEnabled ? 0 : RISE_DISTANCE };
  const finalStyle = { opacity: 1, translateY: 0 };
  const staggeredSpring = { ...FADE, delay, translateY: { ...SPRING, delay } };

  // moti's main entry point imports React Native's deprecated SafeAreaView; this hook does not.
  const animation = useMotify({
    from: index < MAX_ANIMATED_ITEM_COUNT ? initialStyle : finalStyle,
    animate: finalStyle,
    transition: isReduceMotionEnabled ? FADE : staggeredSpring,
  });
  return <Animated.View style={[style, animation.style]}>{children}</Animated.View>;
}
