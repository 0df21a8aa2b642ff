import {
  formatMonth,
  getShortMonthName,
  getYear,
} from '@faith-journal/domain/calendar/format-date';
import { getLocalMonth, type LocalMonth } from '@faith-journal/domain/calendar/local-month';
import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import { buildYearGrid, type YearGridRow } from '@faith-journal/domain/insights/year-grid';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useEntriesInRange } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { CalendarCell, MAX_CALENDAR_FONT_SCALE } from './calendar-cell';

interface MonthPickerProps {
  month: LocalMonth;
  firstYear: number;
  onSelect: (month: LocalMonth) => void;
}

function describeMonth({ month, averageMood }: YearGridRow): string {
  return `${formatMonth(month)}. ${averageMood === null ? 'No check-ins' : getMoodLabel(averageMood)}`;
}

/** Reaches any month in two presses. Each month shows the face of its average mood. */
export function MonthPicker({ month, firstYear, onSelect }: MonthPickerProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const today = useToday();
  const [selectedYear, setSelectedYear] = useState(getYear(month));
  const range = { startDate: `${selectedYear}-01-01`, endDate: `${selectedYear}-12-31` };
  const monthRows = buildYearGrid(useEntriesInRange(range.startDate, range.endDate), range);
  const years = Array.from(
    { length: getYear(today) - firstYear + 1 },
    (_, index) => firstYear + index,
  );
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Year" style={[styles.grid, styles.years]}>
        {years.map((year) => (
          <AppPressable
            key={year}
            role="radio"
            aria-label={String(year)}
            aria-checked={year === selectedYear}
            onPress={() => setSelectedYear(year)}
            style={[
              styles.year,
              isLargeText && styles.wideYear,
              year === selectedYear && styles.selectedYear,
            ]}
          >
            <AppText
              variant="smallLabel"
              color={year === selectedYear ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            >
              {year}
            </AppText>
          </AppPressable>
        ))}
      </View>
      <View style={styles.grid}>
        {monthRows.map((row) => (
          <View key={row.month} style={styles.month}>
            <CalendarCell
              label={getShortMonthName(row.month)}
              accessibilityLabel={describeMonth(row)}
              averageMood={row.averageMood}
              isSelected={row.month === month}
              isDisabled={row.month > getLocalMonth(today)}
              onPress={() => onSelect(row.month)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  picker: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  years: { paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  year: {
    alignItems: 'center',
    justifyContent: 'center',
    // Slightly under a fifth, so that rounding to pixels cannot wrap the last column.
    width: '19.9%',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  wideYear: { width: '25%' },
  selectedYear: { backgroundColor: colors.primary },
  month: { width: '25%', padding: spacing.xs },
}));
