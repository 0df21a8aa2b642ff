import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncChip } from '../../components/sync-chip';
import { getEntryDate, useEntryByKey } from '../../state/use-entries';
import { EntranceView } from '../../ui/entrance-view';
import { spacing } from '../../ui/tokens';
import { DayHeading } from './day-heading';
import { EntryCard } from './entry-card';

interface EntryListItemProps {
  entryKey: string;
  index: number;
  query: string;
  hasDayHeading: boolean;
  /** Called on mount only, so that a recycled row does not animate again. */
  shouldAnimateEntrance: () => boolean;
}

export const EntryListItem = memo(function EntryListItem({
  entryKey,
  index,
  query,
  hasDayHeading,
  shouldAnimateEntrance,
}: EntryListItemProps): ReactElement {
  const entry = useEntryByKey(entryKey);
  const [entranceIndex] = useState(() => (shouldAnimateEntrance() ? index : null));
  const row = (
    <View style={!hasDayHeading && styles.sameDayRow}>
      {hasDayHeading && (
        <DayHeading localDate={getEntryDate(entryKey)}>{index === 0 && <SyncChip />}</DayHeading>
      )}
      {entry && <EntryCard entry={entry} query={query} />}
    </View>
  );
  return entranceIndex === null ? row : <EntranceView index={entranceIndex}>{row}</EntranceView>;
});

const styles = StyleSheet.create({
  sameDayRow: { paddingTop: spacing.md },
});
