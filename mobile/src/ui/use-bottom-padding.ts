import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens';

/** Returns the padding that keeps a screen's last control clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}
