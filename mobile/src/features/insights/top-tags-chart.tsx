import {
  getTagLabel,
  getTagValence,
  type Valence,
} from '@faith-journal/domain/entries/emotion-tags';
import type { Insights } from '@faith-journal/domain/insights/calculate-insights';
import { describeTopTags } from '@faith-journal/domain/insights/chart-findings';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import { getMoodPalette } from '../../ui/mood-palette';
import { radius, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { ChartCard } from './chart-card';

/** Fits "Overwhelmed" at a font scale of 1. */
const LABEL_WIDTH = 96;
const BAR_COLORS: Record<Valence, string> = {
  positive: getMoodPalette(9).color,
  neutral: getMoodPalette(6).color,
  negative: getMoodPalette(3).color,
};
/** The rest of the row is for the count. */
const MAX_BAR_PERCENTAGE = 86;

export function TopTagsChart({ insights }: { insights: Insights }): ReactElement {
  const { topTags } = insights;
  const { fontScale } = useWindowDimensions();
  const isLargeText = useLargeText();
  const maxEntryCount = Math.max(...topTags.map(({ entryCount }) => entryCount));
  return (
    <ChartCard
      title="Feelings you named most"
      finding={describeTopTags(insights)}
      aria-valuetext={topTags
        .map(({ tag, entryCount }) => `${getTagLabel(tag)} ${entryCount}`)
        .join(', ')}
    >
      {topTags.map(({ tag, entryCount }) => (
        <View key={tag} style={!isLargeText && styles.row}>
          <AppText variant="caption" style={!isLargeText && { minWidth: LABEL_WIDTH * fontScale }}>
            {getTagLabel(tag)}
          </AppText>
          <View style={[styles.row, styles.track]}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(MAX_BAR_PERCENTAGE * entryCount) / maxEntryCount}%`,
                  backgroundColor: BAR_COLORS[getTagValence(tag)],
                },
              ]}
            />
            <AppText variant="caption" color="textMuted">
              {entryCount}
            </AppText>
          </View>
        </View>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flexShrink: 1, gap: spacing.sm, width: '100%' },
  bar: { flexShrink: 1, height: 12, borderRadius: radius.pill },
});
