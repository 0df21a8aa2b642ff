import { MAX_MOOD, MIN_MOOD } from '@faith-journal/domain/entries/mood';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { MoodFace } from '../../ui/mood-face';
import type { MoodPalette } from '../../ui/mood-palette';
import { useReduceMotion } from '../../ui/reduce-motion';
import { radius } from '../../ui/tokens';
import { MoodCrossFade } from './mood-cross-fade';
import { useMoodBackground } from './use-mood-background';

const SUN_SIZE = 152;
const RISE_PER_MOOD = 13;
/** Height of the sun's centre above the hills at the lowest mood. */
const MIN_ELEVATION = 29;
const TOP_MARGIN = 8;
/** In a sky with less free height, the sun and its path scale down. */
const FULL_SCALE_HEIGHT =
  MIN_ELEVATION + (MAX_MOOD - MIN_MOOD) * RISE_PER_MOOD + SUN_SIZE / 2 + TOP_MARGIN;
/** Below this scale the face is illegible, and the sun is omitted. */
const MIN_VISIBLE_SCALE = 0.2;
/** Under reduce motion, the sun stays at the elevation of this mood. */
const STATIC_ELEVATION_MOOD = 6;
const FACE_FADE = { duration: 120, reduceMotion: ReduceMotion.Never };

function renderFace({ value }: MoodPalette): ReactElement {
  return <MoodFace mood={value} size={SUN_SIZE} />;
}

/** Takes the free height above the hills. */
export function MoodSun({ animatedMood }: { animatedMood: SharedValue<number> }): ReactElement {
  const isReduceMotionEnabled = useReduceMotion();
  const [freeHeight, setFreeHeight] = useState(FULL_SCALE_HEIGHT);
  const scale = Math.min(freeHeight / FULL_SCALE_HEIGHT, 1);
  const haloStyle = useMoodBackground(animatedMood, 'color');
  // Rounded, so that a finger resting between two moods shows one face.
  const nearestMood = useDerivedValue(() => Math.round(animatedMood.get()));
  const faceMood = useDerivedValue(() => withTiming(nearestMood.get(), FACE_FADE));
  const elevationStyle = useAnimatedStyle(() => {
    const mood = isReduceMotionEnabled ? STATIC_ELEVATION_MOOD : animatedMood.get();
    const elevation = MIN_ELEVATION + (mood - MIN_MOOD) * RISE_PER_MOOD;
    return { transform: [{ scale }, { translateY: -elevation }] };
  });
  return (
    <View
      onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      {scale >= MIN_VISIBLE_SCALE && (
        <Animated.View style={[styles.sun, elevationStyle]}>
          <Animated.View style={[styles.halo, styles.outerHalo, haloStyle]} />
          <Animated.View style={[styles.halo, styles.innerHalo, haloStyle]} />
          <MoodCrossFade animatedMood={faceMood} renderLayer={renderFace} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', pointerEvents: 'none' },
  sun: { position: 'absolute', bottom: -SUN_SIZE / 2, width: SUN_SIZE, height: SUN_SIZE },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radius.pill },
  innerHalo: { opacity: 0.2, transform: [{ scale: 1.47 }] },
  outerHalo: { opacity: 0.12, transform: [{ scale: 1.97 }] },
});
