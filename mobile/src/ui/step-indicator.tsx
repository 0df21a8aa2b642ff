import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { radius } from './tokens';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
  /** Defaults to the theme's text colour. */
  color?: string;
}

export function StepIndicator({ stepIndex, stepCount, color }: StepIndicatorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            { backgroundColor: color ?? colors.text },
            index > stepIndex && styles.upcomingStep,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  step: { flexShrink: 1, width: 36, height: 4, borderRadius: radius.pill, opacity: 0.9 },
  upcomingStep: { opacity: 0.2 },
});
