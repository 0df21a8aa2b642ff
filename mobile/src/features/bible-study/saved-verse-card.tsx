import { formatShortDate } from '@faith-journal/domain/calendar/format-date';
import { describeRejection } from '@faith-journal/domain/text/describe-rejection';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnsaveVerse } from '../../components/use-unsave-verse';
import { VerseCard } from '../../components/verse-card';
import { useLocalDate, useLocaleSettings, useToday } from '../../state/use-local-time';
import { useSavedVerseRejectionReason } from '../../state/use-saved-verses';
import { Notice } from '../../ui/notice';
import { spacing } from '../../ui/tokens';
import { NotePreview } from './note-preview';
import { SwipeToUnsave } from './swipe-to-unsave';

const UNSAVE_ACTION = { name: 'unsave', label: 'Unsave' };

/** A swipe, the card's bookmark and an accessibility action each unsave the verse. */
export function SavedVerseCard({ savedVerse }: { savedVerse: SavedVerse }): ReactElement {
  const { ref: verseRef, savedAt } = savedVerse;
  const today = useToday();
  const { usesDayFirstDates } = useLocaleSettings();
  const rejectionReason = useSavedVerseRejectionReason(verseRef);
  const unsaveVerse = useUnsaveVerse();
  const savedDate = useLocalDate(savedAt);
  return (
    <SwipeToUnsave onUnsave={() => unsaveVerse(savedVerse)}>
      <VerseCard
        verseRef={verseRef}
        caption={formatShortDate(savedDate, usesDayFirstDates, today)}
        accessibilityActions={[UNSAVE_ACTION]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === UNSAVE_ACTION.name) unsaveVerse(savedVerse);
        }}
      >
        <View style={styles.footer}>
          {rejectionReason !== null && (
            <Notice
              icon={CloudAlert}
              title="Saved only on this phone"
              message={`${describeRejection(rejectionReason, 'verse')} Edit the note to try again.`}
            />
          )}
          <NotePreview savedVerse={savedVerse} />
        </View>
      </VerseCard>
    </SwipeToUnsave>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
});
