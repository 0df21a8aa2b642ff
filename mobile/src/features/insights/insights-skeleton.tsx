import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Skeleton } from '../../ui/skeleton';
import { createStylesHook } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { PLOT_HEIGHT } from './plot-layout';

export function InsightsSkeleton(): ReactElement {
  const styles = useStyles();
  const statisticCard = (
    <Card style={styles.statistic}>
      <Skeleton lineWidths={['75%', '45%']} />
    </Card>
  );
  return (
    <View accessible aria-busy aria-label="Loading your insights" style={styles.cards}>
      <View style={styles.statistics}>
        {statisticCard}
        {statisticCard}
      </View>
      <Card style={styles.cards}>
        <Skeleton lineWidths={['30%']} />
        <View style={styles.plot} />
        <Skeleton lineWidths={['80%']} />
      </Card>
      <Card>
        <Skeleton lineWidths={['50%', '100%', '80%', '60%', '45%']} />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cards: { gap: spacing.md },
  statistics: { flexDirection: 'row', gap: spacing.md },
  statistic: { flex: 1 },
  plot: { height: PLOT_HEIGHT, borderRadius: radius.control, backgroundColor: colors.surfaceMuted },
}));
