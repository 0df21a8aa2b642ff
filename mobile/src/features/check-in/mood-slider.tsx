import { getMoodLabel, MAX_MOOD, MIN_MOOD } from '@faith-journal/domain/entries/mood';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDependencies } from '../../state/dependencies-context';
import { FADE_DURATION_MS, useReduceMotion } from '../../ui/reduce-motion';
import { MIN_TOUCH_SIZE, radius, sceneColors, SCREEN_PADDING } from '../../ui/tokens';
import { MoodTrack } from './mood-track';
import { useMoodBackground } from './use-mood-background';

const THUMB_SIZE = MIN_TOUCH_SIZE;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// Under reduce motion, animatedMood drives only fades.
const SNAP_TIMING = { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never };

interface MoodSliderProps {
  mood: number;
  /** Set to the finger's position during a drag, and animated to mood afterwards. */
  animatedMood: SharedValue<number>;
  onChange: (mood: number) => void;
}

/** Spans the window between the screen paddings. */
export function MoodSlider({ mood, animatedMood, onChange }: MoodSliderProps): ReactElement {
  const { haptics } = useDependencies();
  const isReduceMotionEnabled = useReduceMotion();
  const travelWidth = useWindowDimensions().width - 2 * SCREEN_PADDING - THUMB_SIZE;
  const selectedMood = useSharedValue(mood);

  function reportChange(nextMood: number): void {
    haptics.playSelection();
    onChange(nextMood);
  }

  /** Reports the mood nearest to x, and returns the fractional mood at x. */
  function selectPosition(x: number): number {
    'worklet';
    const exactMood = interpolate(
      x - THUMB_SIZE / 2,
      [0, travelWidth],
      [MIN_MOOD, MAX_MOOD],
      'clamp',
    );
    const nearestMood = Math.round(exactMood);
    if (nearestMood !== selectedMood.get()) scheduleOnRN(reportChange, nearestMood);
    selectedMood.set(nearestMood);
    return exactMood;
  }

  const gesture = Gesture.Pan()
    .withTestId('mood-slider')
    .minDistance(2)
    .onBegin(({ x }) => animatedMood.set(withTiming(selectPosition(x), SNAP_TIMING)))
    .onUpdate(({ x }) => animatedMood.set(selectPosition(x)))
    .onFinalize(() => animatedMood.set(withTiming(selectedMood.get(), SNAP_TIMING)));

  function adjustMood({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextMood = clamp(mood + change, MIN_MOOD, MAX_MOOD);
    selectedMood.set(nextMood);
    animatedMood.set(withTiming(nextMood, SNAP_TIMING));
    reportChange(nextMood);
  }

  const colorStyle = useMoodBackground(animatedMood, 'color');
  const positionStyle = useAnimatedStyle(() => {
    const thumbMood = isReduceMotionEnabled ? selectedMood.get() : animatedMood.get();
    const translateX = interpolate(thumbMood, [MIN_MOOD, MAX_MOOD], [0, travelWidth]);
    return { transform: [{ translateX }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Mood"
        aria-valuetext={`${getMoodLabel(mood)}, ${mood} of ${MAX_MOOD}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustMood}
        style={styles.slider}
      >
        <MoodTrack thumbSize={THUMB_SIZE} />
        <Animated.View style={[styles.thumb, colorStyle, positionStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { justifyContent: 'center', height: 52 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 6,
    borderColor: sceneColors.text,
    borderRadius: radius.pill,
    boxShadow: `0 2px 10px ${sceneColors.control}`,
  },
});
