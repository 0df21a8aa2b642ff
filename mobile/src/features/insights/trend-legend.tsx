import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { AxisLabel } from './axis-label';
import { TREND_WINDOW_DAYS } from './plot-layout';

export function TrendLegend(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      <View style={styles.line} />
      <AxisLabel>{`${TREND_WINDOW_DAYS}-day average`}</AxisLabel>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  line: { width: 18, height: 3, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
