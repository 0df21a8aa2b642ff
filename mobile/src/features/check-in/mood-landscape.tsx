import { MIN_MOOD } from '@faith-journal/domain/entries/mood';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Hills } from '../../ui/hills';
import type { MoodPalette } from '../../ui/mood-palette';
import { Sky } from '../../ui/sky';
import { Stars } from '../../ui/stars';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { useBottomPadding } from '../../ui/use-bottom-padding';
import { useHillsHeight } from '../../ui/use-hills-height';
import { useSmallWindow } from '../../ui/use-small-window';
import { MoodCrossFade } from './mood-cross-fade';
import { MoodSun } from './mood-sun';
import { useMoodBackground } from './use-mood-background';

const MIN_STARLESS_MOOD = 5;
const STARS = <Stars />;

function renderSky(palette: MoodPalette): ReactElement {
  return <Sky palette={palette} />;
}

function renderHills(palette: MoodPalette): ReactElement {
  return <Hills palette={palette} height="100%" />;
}

interface MoodLandscapeProps {
  animatedMood: SharedValue<number>;
  skyContent: ReactNode;
  /** Content on the ground. */
  children: ReactNode;
}

/** A full-screen landscape that follows animatedMood without rendering. */
export function MoodLandscape({
  animatedMood,
  skyContent,
  children,
}: MoodLandscapeProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const hillsHeight = useHillsHeight();
  const gap = useSmallWindow() ? spacing.sm : spacing.xl;
  const groundStyle = useMoodBackground(animatedMood, 'groundColor');
  const starsStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedMood.get(), [MIN_MOOD + 1, MIN_STARLESS_MOOD], [1, 0], 'clamp'),
  }));
  return (
    <Animated.View style={[styles.fill, groundStyle]}>
      <View style={[styles.sky, { paddingTop: insets.top }]}>
        <View style={styles.gradient}>
          <MoodCrossFade animatedMood={animatedMood} renderLayer={renderSky} />
          <Animated.View style={[StyleSheet.absoluteFill, starsStyle]}>{STARS}</Animated.View>
        </View>
        {skyContent}
        <MoodSun animatedMood={animatedMood} />
        <View style={{ height: hillsHeight }}>
          <MoodCrossFade animatedMood={animatedMood} renderLayer={renderHills} />
        </View>
      </View>
      <View style={[styles.ground, { gap, paddingTop: gap, paddingBottom }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sky: { flex: 1, overflow: 'hidden' },
  // Ends behind the hills, so that no line of sky shows at their seam with the ground.
  gradient: { ...StyleSheet.absoluteFill, bottom: spacing.sm },
  ground: { paddingHorizontal: SCREEN_PADDING },
});
