import {
  formatLongDate,
  getDayOfMonth,
  getShortWeekdayName,
} from '@faith-journal/domain/calendar/format-date';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import type { LocalMonth } from '@faith-journal/domain/calendar/local-month';
import {
  buildMonthCalendar,
  DAYS_PER_WEEK,
  listWeekdays,
} from '@faith-journal/domain/calendar/month-calendar';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import { calculateDailyMoods, type DailyMood } from '@faith-journal/domain/insights/daily-moods';
import { formatCount } from '@faith-journal/domain/text/format-count';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocaleSettings, useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { CalendarCell } from './calendar-cell';

export const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;
const MAX_WEEKDAY_FONT_SCALE = 1.3;

interface MonthGridProps {
  month: LocalMonth;
  entries: readonly Entry[];
  selectedDate: LocalDate | undefined;
  onPressDate: (localDate: LocalDate) => void;
}

function describeDay(day: DailyMood | undefined, isFuture: boolean): string {
  if (day) return `${getMoodLabel(day.averageMood)}, ${formatCount(day.entryCount, 'check-in')}`;
  return isFuture ? 'Still to come' : 'Add a check-in';
}

export function MonthGrid({
  month,
  entries,
  selectedDate,
  onPressDate,
}: MonthGridProps): ReactElement {
  const today = useToday();
  const { firstWeekday, usesDayFirstDates } = useLocaleSettings();
  const dailyMoods = calculateDailyMoods(entries);

  function renderDay(localDate: LocalDate): ReactElement {
    const day = dailyMoods.find((dailyMood) => dailyMood.localDate === localDate);
    const isFuture = localDate > today;
    return (
      <CalendarCell
        label={String(getDayOfMonth(localDate))}
        accessibilityLabel={`${formatLongDate(localDate, usesDayFirstDates, today)}. ${describeDay(day, isFuture)}`}
        averageMood={day?.averageMood ?? null}
        isToday={localDate === today}
        isSelected={localDate === selectedDate}
        // After westward travel, a future date can have entries.
        isDisabled={isFuture && !day}
        onPress={() => onPressDate(localDate)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="smallLabel"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            style={[styles.column, styles.weekday]}
          >
            {getShortWeekdayName(weekday)}
          </AppText>
        ))}
      </View>
      {buildMonthCalendar(month, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((localDate, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {localDate !== null && renderDay(localDate)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', width: '95%', minWidth: MIN_GRID_WIDTH },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.xs },
  weekday: { fontSize: 12 },
  column: { flex: 1 },
});
