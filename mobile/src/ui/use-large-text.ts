import { useWindowDimensions } from 'react-native';

export const LARGE_FONT_SCALE = 1.4;

/** True at system text sizes where a row of text and controls must become a column. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
