import { MAX_MOOD } from '@faith-journal/domain/entries/mood';
import type { Insights } from '@faith-journal/domain/insights/calculate-insights';
import { formatAverageMood, formatMoodChange } from '@faith-journal/domain/insights/chart-findings';
import { formatCount, formatInteger } from '@faith-journal/domain/text/format-count';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

/** Keeps the suffix smaller than the value, which grows less than a caption does. */
const MAX_SUFFIX_FONT_SCALE = 1.7;

interface StatisticCardProps {
  title: string;
  value: string;
  suffix: string | null;
  /** Replaces value and suffix for screen readers. */
  spokenValue: string;
}

function StatisticCard({ title, value, suffix, spokenValue }: StatisticCardProps): ReactElement {
  const isLargeText = useLargeText();
  return (
    <Card
      accessible
      aria-label={`${title}, ${spokenValue}`}
      style={[styles.card, !isLargeText && styles.equalWidth]}
    >
      <AppText variant="caption" color="textMuted">
        {title}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="display">{value}</AppText>
        <AppText variant="caption" color="accent" maxFontSizeMultiplier={MAX_SUFFIX_FONT_SCALE}>
          {suffix}
        </AppText>
      </View>
    </Card>
  );
}

export function StatisticCards({ insights }: { insights: Insights }): ReactElement {
  const { averageMood, moodChange, streak, days } = insights;
  const isLargeText = useLargeText();
  const change = moodChange === null ? null : formatMoodChange(moodChange);
  const comparison = change === null ? '' : `, ${change} compared with the ${days} days before`;
  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      {averageMood !== null && (
        <StatisticCard
          title="Average mood"
          value={formatAverageMood(averageMood)}
          suffix={change}
          spokenValue={`${formatAverageMood(averageMood)} of ${MAX_MOOD}${comparison}`}
        />
      )}
      <StatisticCard
        title="Check-in streak"
        value={formatInteger(streak)}
        suffix={streak === 1 ? 'day' : 'days'}
        spokenValue={formatCount(streak, 'day')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  row: { flexDirection: 'row' },
  card: { gap: spacing.xs, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  equalWidth: { flex: 1 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
