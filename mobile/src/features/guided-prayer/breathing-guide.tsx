import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText, MAX_FONT_SCALES } from '../../ui/app-text';
import { useReduceMotion } from '../../ui/reduce-motion';
import { sceneColors, spacing } from '../../ui/tokens';

const INHALE = { label: 'Breathe in', durationMs: 4000, endLevel: 1 };
const EXHALE = { label: 'Breathe out', durationMs: 6000, endLevel: 0.55 };
const SIZE_TO_WINDOW_HEIGHT_RATIO = 0.125;

/** A light that grows and shrinks with each breath. Under reduce motion it only brightens and dims. */
export function BreathingGuide(): ReactElement {
  const isReduceMotionEnabled = useReduceMotion();
  const size = useWindowDimensions().height * SIZE_TO_WINDOW_HEIGHT_RATIO;
  const [phase, setPhase] = useState(INHALE);
  const level = useSharedValue(EXHALE.endLevel);

  useEffect(() => {
    level.set(
      withTiming(phase.endLevel, {
        duration: phase.durationMs,
        easing: Easing.inOut(Easing.sin),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timeout = setTimeout(
      () => setPhase(phase === INHALE ? EXHALE : INHALE),
      phase.durationMs,
    );
    return () => clearTimeout(timeout);
  }, [level, phase]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isReduceMotionEnabled ? level.get() : 1,
    transform: [{ scale: isReduceMotionEnabled ? 1 : level.get() }],
  }));

  return (
    <View style={styles.guide}>
      <Animated.View
        accessible
        role="img"
        aria-label="Breathing guide: in for four seconds, out for six"
        style={animatedStyle}
      >
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={50} fill={sceneColors.sun} opacity={0.09} />
          <Circle r={36} fill={sceneColors.sun} opacity={0.2} />
          <Circle r={23} fill={sceneColors.sun} />
        </Svg>
      </Animated.View>
      <AppText color="sceneText" maxFontSizeMultiplier={MAX_FONT_SCALES.label}>
        {phase.label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { alignItems: 'center', gap: spacing.sm },
});
