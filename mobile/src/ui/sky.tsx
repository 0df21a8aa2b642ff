import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MoodPalette } from './mood-palette';

/** Fills its parent with the sky of a mood. */
export function Sky({ palette }: { palette: MoodPalette }): ReactElement {
  const { top, middle, horizon } = palette.skyColors;
  return (
    <LinearGradient
      colors={[top, middle, horizon]}
      locations={[0, 0.52, 0.86]}
      style={StyleSheet.absoluteFill}
    />
  );
}
