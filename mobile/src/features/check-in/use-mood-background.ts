import { interpolateColor, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { MOOD_PALETTES } from '../../ui/mood-palette';

const MOODS = MOOD_PALETTES.map((palette) => palette.value);
const COLORS_BY_NAME = {
  color: MOOD_PALETTES.map((palette) => palette.color),
  groundColor: MOOD_PALETTES.map((palette) => palette.groundColor),
};

type BackgroundStyle = ReturnType<typeof useAnimatedStyle<{ backgroundColor: string }>>;

export function useMoodBackground(
  animatedMood: SharedValue<number>,
  colorName: keyof typeof COLORS_BY_NAME,
): BackgroundStyle {
  const colors = COLORS_BY_NAME[colorName];
  return useAnimatedStyle(() => ({
    // A gamma of 1 gives the same blend as MoodCrossFade.
    backgroundColor: interpolateColor(animatedMood.get(), MOODS, colors, 'RGB', { gamma: 1 }),
  }));
}
