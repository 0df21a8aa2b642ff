import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from './tokens';

interface TopBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Centred between the controls, such as a StepIndicator. */
  children?: ReactNode;
}

/** A row of controls at the top of a screen that has no title there. */
export function TopBar({ leading, trailing, children }: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.controls}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={[styles.controls, styles.trailingControls]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.xs,
  },
  // Both sides are two controls wide, so that children stay centred.
  controls: {
    flexDirection: 'row',
    gap: spacing.md,
    minWidth: 2 * MIN_TOUCH_SIZE + spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  trailingControls: { justifyContent: 'flex-end' },
  center: { flex: 1 },
});
