import { getMoodLabel, MAX_MOOD } from '@faith-journal/domain/entries/mood';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { AppText } from '../../ui/app-text';
import { Hills } from '../../ui/hills';
import { MoodFace } from '../../ui/mood-face';
import { getMoodPalette } from '../../ui/mood-palette';
import { useReduceMotion } from '../../ui/reduce-motion';
import { createStylesHook } from '../../ui/theme';
import { radius, sceneColors, spacing } from '../../ui/tokens';
import { useSmallWindow } from '../../ui/use-small-window';

/** Supplies the colours and the sun's height until the user chooses. It is never stored. */
const PLACEHOLDER_MOOD = 4;
const RISE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'flexGrow',
  transitionDuration: '350ms',
};

/** The chosen face as a sun, which stands higher for a higher mood. */
export function MoodSky({ mood }: { mood: number | undefined }): ReactElement {
  const styles = useStyles();
  const skyMood = mood ?? PLACEHOLDER_MOOD;
  const palette = getMoodPalette(skyMood);
  const { skyColors, groundColor } = palette;
  const faceSize = useSmallWindow() ? 48 : 96;
  const transition = !useReduceMotion() && RISE_TRANSITION;
  return (
    <View style={[styles.card, { backgroundColor: groundColor }]}>
      <LinearGradient
        colors={[skyColors.top, skyColors.middle, skyColors.horizon]}
        style={[styles.sky, { paddingBottom: faceSize / 2 }]}
      >
        <Animated.View style={[transition, { flexGrow: MAX_MOOD - skyMood }]} />
        <View style={styles.halo}>
          {mood === undefined ? (
            <View style={[styles.emptyFace, { width: faceSize, height: faceSize }]} />
          ) : (
            <MoodFace mood={mood} size={faceSize} />
          )}
        </View>
        <Animated.View style={[transition, { flexGrow: skyMood }]} />
        <View style={styles.hills}>
          <Hills palette={palette} height={faceSize} />
        </View>
      </LinearGradient>
      <AppText variant="title" color="sceneText" isCentered style={styles.label}>
        {mood === undefined ? 'Choose the closest face' : getMoodLabel(mood)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.hero,
    // The lowest moods have the colour of the dark theme's background.
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  sky: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.sm },
  halo: {
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: sceneColors.controlLight,
  },
  emptyFace: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: sceneColors.textMuted,
    borderRadius: radius.pill,
  },
  // The 1 pt overlap hides the seam between the hills and the ground.
  hills: { position: 'absolute', right: 0, bottom: -1, left: 0 },
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
