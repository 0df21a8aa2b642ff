import { MIN_MOOD } from '@faith-journal/domain/entries/mood';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMoodPalette, MOOD_PALETTES } from '../../ui/mood-palette';
import { faceColor, radius } from '../../ui/tokens';

const TICK_SIZE = 4;
const END_PADDING = 12;
// LinearGradient's type requires a tuple with two known items.
const GRADIENT_COLORS = [
  getMoodPalette(MIN_MOOD).color,
  getMoodPalette(MIN_MOOD + 1).color,
  ...MOOD_PALETTES.slice(2).map((palette) => palette.color),
] as const;

/** The slider's track, with a tick under the centre of the thumb at each mood. */
export function MoodTrack({ thumbSize }: { thumbSize: number }): ReactElement {
  const marginHorizontal = (thumbSize - TICK_SIZE) / 2 - END_PADDING;
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.track, { marginHorizontal }]}
    >
      {MOOD_PALETTES.map(({ value }) => (
        <View key={value} style={styles.tick} />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 14,
    paddingHorizontal: END_PADDING,
    borderRadius: radius.pill,
  },
  tick: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    borderRadius: radius.pill,
    backgroundColor: faceColor,
    opacity: 0.35,
  },
});
