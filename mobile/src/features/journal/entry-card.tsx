import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { formatDayHeading, formatTime } from '@faith-journal/domain/calendar/format-date';
import { getTagLabel } from '@faith-journal/domain/entries/emotion-tags';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useEntryStatus } from '../../state/use-entries';
import { useLocaleSettings, useToday } from '../../state/use-local-time';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { MoodFace } from '../../ui/mood-face';
import { TagList } from '../../ui/tag-list';
import { spacing } from '../../ui/tokens';
import { IconLabel } from './icon-label';
import { createSearchExcerpt, SearchExcerpt } from './search-excerpt';
import { listStatusMarks } from './status-marks';

interface EntryCardProps {
  entry: Entry;
  /** The search whose matches are highlighted. */
  query?: string;
}

/** Opens Entry Detail. Memoized, because a new entry changes the index of every row. */
export const EntryCard = memo(function EntryCard({
  entry,
  query = '',
}: EntryCardProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { uses24HourClock, usesDayFirstDates } = useLocaleSettings();
  const time = formatTime(entry.localTime, uses24HourClock);
  const statusMarks = listStatusMarks(useEntryStatus(entry));
  const moodLabel = getMoodLabel(entry.mood);
  const excerpt = createSearchExcerpt(entry.text, query);
  const [recommendation] = entry.recommendations;
  const labelParts = [
    `${moodLabel}, ${formatDayHeading(entry.localDate, usesDayFirstDates, today)}, ${time}`,
    ...statusMarks.map((mark) => mark.label),
    entry.tags.map(getTagLabel).join(', '),
    excerpt,
  ];
  return (
    <AppPressable
      aria-label={labelParts.filter((part) => part !== '').join('. ')}
      accessibilityHint="Opens the entry"
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.mood}>
            <MoodFace mood={entry.mood} size={40} />
            <View style={styles.moodText}>
              <AppText variant="label">{moodLabel}</AppText>
              <AppText variant="caption" color="textMuted">
                {time}
              </AppText>
            </View>
          </View>
          {recommendation && (
            <IconLabel icon={BookOpen} color="primary" label={formatRef(recommendation.ref)} />
          )}
        </View>
        {excerpt !== '' && <SearchExcerpt excerpt={excerpt} query={query} />}
        <TagList tags={entry.tags} />
        {statusMarks.map((mark) => (
          <IconLabel key={mark.label} {...mark} />
        ))}
      </Card>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  mood: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, maxWidth: '100%' },
  moodText: { flexShrink: 1 },
});
