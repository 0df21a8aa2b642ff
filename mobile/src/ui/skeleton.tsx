import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useReduceMotion } from './reduce-motion';
import { createStylesHook } from './theme';
import { radius, sceneColors, spacing } from './tokens';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  /** One placeholder line per width. */
  lineWidths: readonly DimensionValue[];
  isOnScene?: boolean;
}

/** Placeholder lines of text. Decorative: the screen states what is loading. */
export function Skeleton({ lineWidths, isOnScene = false }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const isReduceMotionEnabled = useReduceMotion();
  return (
    <Animated.View aria-hidden style={[styles.lines, !isReduceMotionEnabled && PULSE_ANIMATION]}>
      {lineWidths.map((width, index) => (
        <View key={index} style={[styles.line, isOnScene && styles.sceneLine, { width }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  lines: { gap: spacing.md, paddingVertical: spacing.md / 2 },
  line: { height: 16, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
  sceneLine: { backgroundColor: sceneColors.controlLight },
}));
