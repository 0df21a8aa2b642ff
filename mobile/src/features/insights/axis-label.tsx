import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/app-text';

/** Labels inside a chart share its width and cannot wrap. */
export const MAX_AXIS_FONT_SCALE = 1.3;

export function AxisLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16 },
});
