import { formatMonth } from '@faith-journal/domain/calendar/format-date';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { getLocalMonth, listMonthDates } from '@faith-journal/domain/calendar/local-month';
import { formatCount } from '@faith-journal/domain/text/format-count';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { DownloadProgress } from '../../components/download-progress';
import type { StackScreenProps } from '../../route-params';
import { useAccountSelector } from '../../state/account-context';
import { useDependencies } from '../../state/dependencies-context';
import { isFirstDownloadComplete } from '../../state/sync-status';
import { useEntriesInRange } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { useReduceMotion } from '../../ui/reduce-motion';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { spacing } from '../../ui/tokens';
import { DayEntries } from './day-entries';
import { MonthCard } from './month-card';
import { MonthGrid } from './month-grid';

/** The height of the screen's header, a day heading and the first lines of an entry. */
const MIN_REVEALED_HEIGHT = 260;

export function CalendarScreen({ navigation }: StackScreenProps<'Calendar'>): ReactElement {
  const { accessibility } = useDependencies();
  const today = useToday();
  const hasWholeJournal = useAccountSelector(isFirstDownloadComplete);
  const isReduceMotionEnabled = useReduceMotion();
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useRef<ScrollView>(null);
  const [entriesOffset, setEntriesOffset] = useState(0);
  const [month, setMonth] = useState(getLocalMonth(today));
  const [pressedDate, setPressedDate] = useState(today);
  const monthEntries = useEntriesInRange(`${month}-01`, listMonthDates(month).at(-1));
  const countEntries = (localDate: LocalDate): number =>
    monthEntries.filter((entry) => entry.localDate === localDate).length;
  // Falls back to the newest date of the month that has entries.
  const selectedDate = countEntries(pressedDate) > 0 ? pressedDate : monthEntries[0]?.localDate;

  function startCheckIn(localDate: LocalDate): void {
    navigation.navigate('CheckIn', { localDate });
  }

  /** Scrolls only in a window that is too short to show entries below the calendar. */
  function revealEntries(): void {
    const y = entriesOffset + MIN_REVEALED_HEIGHT - windowHeight;
    if (y > 0) scrollViewRef.current?.scrollTo({ y, animated: !isReduceMotionEnabled });
  }

  function openDate(localDate: LocalDate): void {
    const entryCount = countEntries(localDate);
    if (entryCount === 0) return startCheckIn(localDate);
    setPressedDate(localDate);
    revealEntries();
    accessibility.announceMessage(`${formatCount(entryCount, 'check-in')} below the calendar`);
  }

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      header={<ScreenHeader title="Calendar" onBack={() => navigation.goBack()} />}
    >
      <DownloadProgress />
      <MonthCard month={month} onChange={setMonth}>
        <MonthGrid
          month={month}
          entries={monthEntries}
          selectedDate={selectedDate}
          onPressDate={openDate}
        />
      </MonthCard>
      <View onLayout={({ nativeEvent }) => setEntriesOffset(nativeEvent.layout.y)}>
        {selectedDate === undefined ? (
          <AppText color="textMuted" isCentered style={styles.emptyMessage}>
            {hasWholeJournal && `No check-ins in ${formatMonth(month)}.\n`}
            Tap a day to write about it.
          </AppText>
        ) : (
          <DayEntries localDate={selectedDate} onAdd={() => startCheckIn(selectedDate)} />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: spacing.md },
});
