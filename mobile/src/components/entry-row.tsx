import { formatRelativeDate, formatTime } from '@faith-journal/domain/calendar/format-date';
import { getTagLabel } from '@faith-journal/domain/entries/emotion-tags';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import { createExcerpt } from '@faith-journal/domain/text/create-excerpt';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocaleSettings, useToday } from '../state/use-local-time';
import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { MoodFace } from '../ui/mood-face';
import { spacing } from '../ui/tokens';
import { useLargeText } from '../ui/use-large-text';
import { useAppNavigation } from './use-app-navigation';

/** A one-line summary for a ListGroup. It opens Entry Detail. */
export function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { uses24HourClock, usesDayFirstDates } = useLocaleSettings();
  const isLargeText = useLargeText();
  const moodLabel = getMoodLabel(entry.mood);
  const dateLabel =
    entry.localDate === today
      ? formatTime(entry.localTime, uses24HourClock)
      : formatRelativeDate(entry.localDate, usesDayFirstDates, today);
  const excerpt = createExcerpt(entry.text) || entry.tags.map(getTagLabel).join(', ');
  return (
    <AppPressable
      aria-label={`${moodLabel}, ${dateLabel}. ${excerpt}`}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      style={[styles.row, isLargeText && styles.column]}
    >
      <MoodFace mood={entry.mood} size={40} />
      <View style={isLargeText ? styles.columnText : styles.rowText}>
        <View style={styles.heading}>
          <AppText variant="label">{moodLabel}</AppText>
          <AppText variant="caption" color="textMuted">
            {dateLabel}
          </AppText>
        </View>
        {excerpt !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={isLargeText ? 3 : 1}>
            {excerpt}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  column: { flexDirection: 'column', alignItems: 'flex-start' },
  rowText: { flex: 1 },
  columnText: { alignSelf: 'stretch' },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
