import {
  isBundledTranslation,
  TRANSLATION_NAMES,
  TRANSLATIONS,
  type Translation,
} from '@faith-journal/domain/bible/translations';
import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateSettings } from '../state/settings';
import { useSettings } from '../state/use-settings';
import { useAvailableTranslations, useVerseText } from '../state/use-verse-text';
import { OptionCard } from '../ui/option-card';
import { PassageQuote } from './passage-quote';
import { useAccountAction } from './use-account-action';

const PREVIEW_REF = parseRefKey('PSA 23:1');

function describeTranslation(translation: Translation, isAvailable: boolean): string {
  const name = TRANSLATION_NAMES[translation];
  if (translation === 'WEB') return `${name} · modern, works offline`;
  if (isBundledTranslation(translation)) return `${name} · works offline`;
  return isAvailable ? name : `${name} · not available, so verses show in KJV`;
}

/** Changes the translation setting, below a verse in the selected translation. */
export function TranslationPicker(): ReactElement {
  const saveSettings = useAccountAction(updateSettings);
  const selectedTranslation = useSettings().translation;
  const availableTranslations = useAvailableTranslations();
  const verseText = useVerseText(PREVIEW_REF);
  return (
    <>
      <PassageQuote verseRef={PREVIEW_REF} verseText={verseText} style={styles.preview} />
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
            onPress={() => saveSettings({ translation })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that a shorter translation does not move the options.
  preview: { minHeight: 113 },
  options: { gap: 10 },
});
