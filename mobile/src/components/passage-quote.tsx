import { formatRef, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { VerseText } from '../state/use-verse-text';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { spacing } from '../ui/tokens';
import { ScriptureText } from './scripture-text';
import { TranslationLabel } from './translation-label';

interface PassageQuoteProps {
  verseRef: VerseRef;
  verseText: VerseText;
  style?: StyleProp<ViewStyle>;
}

/** A passage with its reference and translation, set apart from the text around it. */
export function PassageQuote({ verseRef, verseText, style }: PassageQuoteProps): ReactElement {
  return (
    <Card tone="accent" style={[styles.card, style]}>
      <ScriptureText verseText={verseText} />
      <View style={styles.credit}>
        <AppText variant="overline" color="accent" style={styles.reference}>
          {formatRef(verseRef)}
        </AppText>
        <TranslationLabel verseText={verseText} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', gap: spacing.xs },
  credit: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  reference: { flexShrink: 1 },
});
