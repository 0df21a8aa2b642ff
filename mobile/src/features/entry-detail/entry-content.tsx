import { formatLongDate, formatTime } from '@faith-journal/domain/calendar/format-date';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { getMoodLabel, MAX_MOOD } from '@faith-journal/domain/entries/mood';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryVerses } from '../../components/entry-verses';
import { SafetyCard } from '../../components/safety-card';
import { useLocaleSettings, useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { MoodFace } from '../../ui/mood-face';
import { TagList } from '../../ui/tag-list';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { EntryNotices } from './entry-notices';

// Keeps the date and time smaller than the mood's label.
const MAX_DETAIL_FONT_SCALE = 1.65;

function EntryHeading({ entry }: { entry: Entry }): ReactElement {
  const isLargeText = useLargeText();
  const { uses24HourClock, usesDayFirstDates } = useLocaleSettings();
  const date = formatLongDate(entry.localDate, usesDayFirstDates, useToday());
  const time = formatTime(entry.localTime, uses24HourClock);
  return (
    <View style={[styles.heading, !isLargeText && styles.headingRow]}>
      <MoodFace mood={entry.mood} size={68} />
      <View style={styles.headingText}>
        <AppText role="heading" variant="display">
          {getMoodLabel(entry.mood)}
        </AppText>
        <AppText
          variant="smallLabel"
          color="textMuted"
          maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
        >
          {date}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
          {time} · Mood {entry.mood} of {MAX_MOOD}
        </AppText>
      </View>
    </View>
  );
}

export function EntryContent({ entry }: { entry: Entry }): ReactElement {
  const expectsVerses = entry.recState !== 'ready' || entry.recommendations.length > 0;
  return (
    <>
      <EntryHeading entry={entry} />
      <EntryNotices entry={entry} />
      <TagList tags={entry.tags} />
      {entry.text.trim() !== '' && (
        <AppText selectable variant="reading">
          {entry.text}
        </AppText>
      )}
      <SafetyCard text={entry.text} />
      {expectsVerses && (
        <AppText role="heading" variant="title" style={styles.versesTitle}>
          Verses for this entry
        </AppText>
      )}
      <EntryVerses entry={entry} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg, marginVertical: spacing.xs },
  headingRow: { flexDirection: 'row', alignItems: 'center' },
  headingText: { flexShrink: 1 },
  versesTitle: { marginTop: spacing.md },
});
