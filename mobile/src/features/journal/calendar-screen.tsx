import { formatMonth } from '@faith-journal/domain/calendar/format-date';
import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import { getLocalMonth, listMonthDates } from '@faith-journal/domain/calendar/local-month';
import { formatCount } from '@faith-journal/domain/text/format-count';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadProgress } from '../../components/download-progress';
import type { StackScreenProps } from '../../route-params';
import { useDependencies } from '../../state/dependencies-context';
import { useEntriesInRange } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { spacing } from '../../ui/tokens';
import { DayHeading } from './day-heading';
import { EntryCard } from './entry-card';
import { MonthCard } from './month-card';
import { MonthGrid } from './month-grid';

export function CalendarScreen({ navigation }: StackScreenProps<'Calendar'>): ReactElement {
  const { accessibility } = useDependencies();
  const today = useToday();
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

  function openDate(localDate: LocalDate): void {
    const entryCount = countEntries(localDate);
    if (entryCount === 0) return startCheckIn(localDate);
    setPressedDate(localDate);
    accessibility.announceMessage(`${formatCount(entryCount, 'check-in')} below the calendar`);
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Calendar" onBack={() => navigation.goBack()} />}>
      <DownloadProgress />
      <View>
        <MonthCard month={month} onChange={setMonth}>
          <MonthGrid
            month={month}
            entries={monthEntries}
            selectedDate={selectedDate}
            onPressDate={openDate}
          />
        </MonthCard>
        {selectedDate === undefined ? (
          <AppText color="textMuted" isCentered style={styles.emptyMessage}>
            No check-ins in {formatMonth(month)}. Tap a day to write about it.
          </AppText>
        ) : (
          <>
            <DayHeading localDate={selectedDate} />
            <View style={styles.entries}>
              {monthEntries
                .filter((entry) => entry.localDate === selectedDate)
                .map((entry) => (
                  <EntryCard key={entry.id} entry={entry} />
                ))}
              {selectedDate <= today && (
                <Button
                  isCompact
                  variant="soft"
                  icon={Plus}
                  label="Add to this day"
                  onPress={() => startCheckIn(selectedDate)}
                  style={styles.addButton}
                />
              )}
            </View>
          </>
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: spacing.xl },
  entries: { gap: spacing.md },
  addButton: { alignSelf: 'center' },
});
