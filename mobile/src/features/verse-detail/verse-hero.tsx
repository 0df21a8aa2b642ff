import { isBundledTranslation, type Translation } from '@faith-journal/domain/bible/translations';
import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScriptureText } from '../../components/scripture-text';
import { TranslationLabel } from '../../components/translation-label';
import { useAppNavigation } from '../../components/use-app-navigation';
import { useAnnouncement } from '../../state/use-announcement';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { MIN_TOUCH_SIZE, sceneColors, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import type { DisplayedPassage } from './displayed-passage';
import { TranslationSwitcher } from './translation-switcher';

const MAX_ENLARGED_TEXT_LENGTH = 220;

interface VerseHeroProps {
  passage: DisplayedPassage;
  onChangeTranslation: (translation: Translation) => void;
}

export function VerseHero({ passage, onChangeTranslation }: VerseHeroProps): ReactElement {
  const { verseRef, translation, verseText } = passage;
  const navigation = useAppNavigation();
  const isEnlarged = !useLargeText() && verseText.text.length <= MAX_ENLARGED_TEXT_LENGTH;
  useAnnouncement(verseText.isFallback ? `${translation} isn’t available. Shown in KJV.` : null);

  function openChapter(): void {
    const params = {
      book: verseRef.book,
      chapter: verseRef.chapter,
      highlightedRef: verseRef,
      translation: isBundledTranslation(translation) ? translation : undefined,
    };
    // pop returns to a reader that is already in the stack, so the stack has at most one.
    navigation.navigate('ChapterReader', params, { pop: true });
  }

  return (
    <>
      <ScriptureText verseText={verseText} isOnScene style={isEnlarged && styles.enlargedText} />
      <View style={[styles.row, styles.footer]}>
        <View style={styles.row}>
          <AppText role="heading" variant="label" color="sceneAccent" style={styles.label}>
            {formatRef(verseRef)}
          </AppText>
          <TranslationLabel verseText={verseText} isOnScene />
        </View>
        <AppPressable aria-label="Read the chapter" onPress={openChapter} style={styles.link}>
          <AppText variant="caption" color="sceneText" style={styles.label}>
            Read the chapter
          </AppText>
          <ChevronRight size={16} color={sceneColors.text} />
        </AppPressable>
      </View>
      <TranslationSwitcher value={translation} onChange={onChangeTranslation} />
      {verseText.copyright !== null && (
        <AppText variant="caption" color="sceneTextMuted" style={styles.copyright}>
          {verseText.copyright}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  enlargedText: { fontSize: 24, lineHeight: 32 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  footer: { justifyContent: 'space-between', marginTop: spacing.xs },
  label: { flexShrink: 1 },
  link: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  copyright: { marginTop: spacing.sm, fontSize: 12, lineHeight: 16 },
});
