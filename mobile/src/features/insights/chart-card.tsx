import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

interface ChartCardProps extends AccessibilityProps {
  title: string;
  /** Shown below the chart, and read by screen readers as its label. */
  finding: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** The chart and its finding form one accessibility element, which gets the remaining props. */
export function ChartCard({
  title,
  finding,
  accessory,
  children,
  ...accessibilityProps
}: ChartCardProps): ReactElement {
  const isLargeText = useLargeText();
  return (
    <Card style={styles.column}>
      <View style={[styles.header, isLargeText && styles.wrappingHeader]}>
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      <View
        accessible
        accessibilityRole="image"
        aria-label={finding}
        style={styles.column}
        {...accessibilityProps}
      >
        {children}
        <AppText variant="caption" color="accent">
          {finding}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  title: { flexShrink: 1 },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  wrappingHeader: { flexWrap: 'wrap', alignItems: 'center' },
});
