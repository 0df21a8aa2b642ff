import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { formatMediumDate } from '@faith-journal/domain/calendar/format-date';
import { chooseHardDayVerse } from '@faith-journal/domain/insights/choose-hard-day-verse';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScriptureText } from '../../components/scripture-text';
import { TranslationLabel } from '../../components/translation-label';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useAllEntries } from '../../state/use-all-entries';
import { useLocalDate, useLocaleSettings, useToday } from '../../state/use-local-time';
import { useSavedVerses } from '../../state/use-saved-verses';
import { useVerseText } from '../../state/use-verse-text';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';

function HardDayCard({ savedVerse }: { savedVerse: SavedVerse }): ReactElement {
  const { ref: verseRef, savedAt } = savedVerse;
  const navigation = useAppNavigation();
  const today = useToday();
  const { usesDayFirstDates } = useLocaleSettings();
  const verseText = useVerseText(verseRef);
  const savedDate = useLocalDate(savedAt);
  const reference = formatRef(verseRef);
  return (
    <Card tone="accent" style={styles.card}>
      <AppText role="heading" variant="overline" color="accent">
        With you on hard days
      </AppText>
      <AppPressable
        aria-label={`${reference}. ${verseText.text}`}
        onPress={() => navigation.navigate('VerseDetail', { ref: verseRef })}
        style={styles.verse}
      >
        <ScriptureText verseText={verseText} />
      </AppPressable>
      <View style={styles.footer}>
        <AppText variant="smallLabel" color="accent">
          {reference}
        </AppText>
        <TranslationLabel verseText={verseText} />
        <AppText variant="caption" color="accent" style={styles.savedDate}>
          You saved this on {formatMediumDate(savedDate, usesDayFirstDates, today)}
        </AppText>
      </View>
    </Card>
  );
}

/** Mounting starts the background parse of the journal. Renders nothing until that ends. */
function ChosenVerse({ savedVerses }: { savedVerses: SavedVerse[] }): ReactElement | null {
  const today = useToday();
  const entries = useAllEntries();
  const savedVerse = useMemo(
    () => chooseHardDayVerse(savedVerses, entries ?? [], today),
    [savedVerses, entries, today],
  );
  return savedVerse && <HardDayCard savedVerse={savedVerse} />;
}

/** A verse that the user saved from a low-mood entry. It can appear late, so render it last. */
export function HardDayVerse(): ReactElement | null {
  const savedVerses = useSavedVerses();
  return savedVerses.length > 0 ? <ChosenVerse savedVerses={savedVerses} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  verse: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  savedDate: { width: '100%' },
});
