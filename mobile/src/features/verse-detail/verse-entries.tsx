import type { VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { formatCount } from '@faith-journal/domain/text/format-count';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryRow } from '../../components/entry-row';
import { useEntriesWithVerse } from '../../state/use-all-entries';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { spacing } from '../../ui/tokens';

const PAGE_ROW_COUNT = 5;

/** The user's entries that received the verse, newest first, one page at a time. */
export function VerseEntries({ verseRef }: { verseRef: VerseRef }): ReactElement | null {
  const entries = useEntriesWithVerse(verseRef);
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  if (entries.length === 0) return null;
  return (
    <View style={styles.section}>
      <View>
        <AppText role="heading" variant="title">
          In your journal
        </AppText>
        <AppText variant="caption" color="textMuted">
          This verse came with {formatCount(entries.length, 'check-in')}.
        </AppText>
      </View>
      <ListGroup>
        {entries.slice(0, rowCount).map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
      {entries.length > rowCount && (
        <Button
          isCompact
          variant="plain"
          label="Show earlier check-ins"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
