import { formatRelativeDate } from '@faith-journal/domain/calendar/format-date';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import { formatAverageMood } from '@faith-journal/domain/insights/chart-findings';
import type { DailyMood } from '@faith-journal/domain/insights/daily-moods';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocaleSettings } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { MoodFace } from '../../ui/mood-face';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

// The readout must stay on two lines, or the chart would move under the finger.
const MAX_FONT_SCALE = 2;

export function formatMoodSummary(averageMood: number): string {
  return `${getMoodLabel(averageMood)}, ${formatAverageMood(averageMood)}`;
}

/** The chart's selected day. Screen readers get it from the chart's value instead. */
export function DayReadout({ day, today }: { day: DailyMood; today: LocalDate }): ReactElement {
  const { usesDayFirstDates } = useLocaleSettings();
  const isLargeText = useLargeText();
  return (
    <View aria-hidden style={isLargeText ? styles.fullWidth : styles.row}>
      <View style={!isLargeText && styles.trailingText}>
        <AppText variant="smallLabel" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatMoodSummary(day.averageMood)}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatRelativeDate(day.localDate, usesDayFirstDates, today)}
        </AppText>
      </View>
      {!isLargeText && <MoodFace mood={day.averageMood} size={34} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fullWidth: { width: '100%' },
  trailingText: { alignItems: 'flex-end' },
});
