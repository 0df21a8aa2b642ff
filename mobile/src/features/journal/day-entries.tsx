import type { LocalDate } from '@faith-journal/domain/calendar/local-date';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntriesInRange } from '../../state/use-entries';
import { useToday } from '../../state/use-local-time';
import { Button } from '../../ui/button';
import { spacing } from '../../ui/tokens';
import { DayHeading } from './day-heading';
import { EntryCard } from './entry-card';

interface DayEntriesProps {
  localDate: LocalDate;
  onAdd: () => void;
}

export function DayEntries({ localDate, onAdd }: DayEntriesProps): ReactElement {
  const today = useToday();
  const entries = useEntriesInRange(localDate);
  return (
    <View style={styles.section}>
      <DayHeading localDate={localDate} />
      <View style={styles.entries}>
        {entries.map((entry) => (
          <EntryCard key={entry.id} entry={entry} />
        ))}
        {localDate <= today && (
          <Button
            isCompact
            variant="soft"
            icon={Plus}
            label="Add to this day"
            onPress={onAdd}
            style={styles.addButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // DayHeading includes the space above it, so this cancels the screen's gap.
  section: { marginTop: -spacing.md },
  entries: { gap: spacing.md },
  addButton: { alignSelf: 'center' },
});
