import { useWindowDimensions } from 'react-native';
import { SCREEN_PADDING, spacing } from './tokens';

/** The width of "unrighteousness." in Newsreader. */
const LONG_WORD_WIDTH_EM = 7.15;
/** The padding of a screen and of a card, on both sides. */
const TOTAL_HORIZONTAL_PADDING = 2 * (SCREEN_PADDING + spacing.xl);

/** Returns the largest scale at which a long word fits on one line, and at least 1. */
export function useFittingFontScale(fontSize: number): number {
  const lineWidth = useWindowDimensions().width - TOTAL_HORIZONTAL_PADDING;
  return Math.max(lineWidth / (LONG_WORD_WIDTH_EM * fontSize), 1);
}
