import {
  isBundledTranslation,
  TRANSLATION_NAMES,
  TRANSLATIONS,
  type Translation,
} from '@faith-journal/domain/bible/translations';
import { formatRef, parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../state/account-context';
import { updateSettings } from '../state/settings';
import { useSettings } from '../state/use-settings';
import { useAvailableTranslations, useVerseText } from '../state/use-verse-text';
import { AppText } from '../ui/app-text';
import { Card } from '../ui/card';
import { OptionCard } from '../ui/option-card';
import { spacing } from '../ui/tokens';
import { ScriptureText } from './scripture-text';
import { TranslationLabel } from './translation-label';

const PREVIEW_REF = parseRefKey('PSA 23:1');

function describeTranslation(translation: Translation, isAvailable: boolean): string {
  const name = TRANSLATION_NAMES[translation];
  if (translation === 'WEB') return `${name} · modern, works offline`;
  if (isBundledTranslation(translation)) return `${name} · works offline`;
  return isAvailable ? name : `${name} · not available, so verses show in KJV`;
}

/** Changes the translation setting, below a verse in the selected translation. */
export function TranslationPicker(): ReactElement {
  const account = useAccount();
  const selectedTranslation = useSettings().translation;
  const availableTranslations = useAvailableTranslations();
  const verseText = useVerseText(PREVIEW_REF);
  return (
    <>
      <Card tone="accent" style={styles.preview}>
        <ScriptureText verseText={verseText} />
        <View style={styles.reference}>
          <AppText variant="overline" color="accent">
            {formatRef(PREVIEW_REF)}
          </AppText>
          <TranslationLabel verseText={verseText} />
        </View>
      </Card>
      <View role="radiogroup" aria-label="Translation" style={styles.options}>
        {TRANSLATIONS.map((translation) => (
          <OptionCard
            key={translation}
            title={translation}
            description={describeTranslation(
              translation,
              availableTranslations.includes(translation),
            )}
            isSelected={translation === selectedTranslation}
            onPress={() => updateSettings(account, { translation })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that a shorter translation does not move the options.
  preview: { justifyContent: 'space-between', gap: spacing.xs, minHeight: 113 },
  reference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  options: { gap: 10 },
});
