import {
  formatMonth,
  getShortMonthName,
  getYear,
} from '@faith-journal/domain/calendar/format-date';
import {
  addMonths,
  getLocalMonth,
  type LocalMonth,
} from '@faith-journal/domain/calendar/local-month';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../state/use-announcement';
import { useOldestEntryDate } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { PeriodStepper } from '../../ui/period-stepper';
import { useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { MAX_CALENDAR_FONT_SCALE } from './calendar-cell';
import { MIN_GRID_WIDTH } from './month-grid';
import { MonthPicker } from './month-picker';

/** The calendar reaches further back only when the journal does. */
const MIN_YEAR_COUNT = 10;

interface MonthCardProps {
  month: LocalMonth;
  onChange: (month: LocalMonth) => void;
  /** The month's days, which the month picker replaces while it is open. */
  children: ReactNode;
}

export function MonthCard({ month, onChange, children }: MonthCardProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const today = useToday();
  const oldestDate = useOldestEntryDate() ?? today;
  const firstYear = Math.min(getYear(oldestDate), getYear(today) - MIN_YEAR_COUNT + 1);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const Chevron = isPickerOpen ? ChevronUp : ChevronDown;
  const title = formatMonth(month);
  useAnnouncement(title);

  function selectMonth(nextMonth: LocalMonth): void {
    setIsPickerOpen(false);
    onChange(nextMonth);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppPressable
          aria-label={`${title}, choose a month`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.titleButton}
        >
          <AppText
            variant="title"
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={styles.title}
          >
            {isLargeText ? `${getShortMonthName(month)} ${getYear(month)}` : title}
          </AppText>
          <Chevron size={18} color={colors.primary} />
        </AppPressable>
        <PeriodStepper
          periodName="month"
          hasPrevious={month > `${firstYear}-01`}
          hasNext={month < getLocalMonth(today)}
          onStep={(direction) => selectMonth(addMonths(month, direction))}
        />
      </View>
      {isPickerOpen ? (
        <MonthPicker month={month} firstYear={firstYear} onSelect={selectMonth} />
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, the card extends into the screen's padding.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: MIN_GRID_WIDTH,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1, paddingTop: spacing.xs },
});
