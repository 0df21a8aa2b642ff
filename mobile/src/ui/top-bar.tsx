import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from './tokens';

interface TopBarProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Each side reserves the width of this many controls, so that children stay centred. */
  reservedControlCount?: 1 | 2;
  /** Centred between the controls, such as a StepIndicator. */
  children?: ReactNode;
}

/** A row of controls at the top of a screen that has no title there. */
export function TopBar({
  leading,
  trailing,
  reservedControlCount = 2,
  children,
}: TopBarProps): ReactElement {
  const minWidth = reservedControlCount * (MIN_TOUCH_SIZE + spacing.md) - spacing.md;
  return (
    <View style={styles.bar}>
      <View style={[styles.controls, { minWidth }]}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={[styles.controls, styles.trailingControls, { minWidth }]}>{trailing}</View>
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
  controls: { flexDirection: 'row', gap: spacing.md, minHeight: MIN_TOUCH_SIZE },
  trailingControls: { justifyContent: 'flex-end' },
  center: { flex: 1 },
});
