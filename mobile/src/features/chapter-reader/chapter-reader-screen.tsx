import { getBundledTranslation } from '@faith-journal/domain/bible/translations';
import { formatChapter, formatRef, type VerseRef } from '@faith-journal/domain/bible/verse-ref';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { StackScreenProps } from '../../route-params';
import { useSettings } from '../../state/use-settings';
import { BackButton } from '../../ui/back-button';
import { BundledTranslationControl } from '../../ui/bundled-translation-control';
import { Screen } from '../../ui/screen';
import { createStylesHook } from '../../ui/theme';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { useBottomPadding } from '../../ui/use-bottom-padding';
import { ChapterControls } from './chapter-controls';
import { ChapterText } from './chapter-text';
import { SelectionControls } from './selection-controls';

export function ChapterReaderScreen({
  navigation,
  route,
}: StackScreenProps<'ChapterReader'>): ReactElement {
  const { book, chapter, highlightedRef, translation: chosenTranslation } = route.params;
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const settings = useSettings();
  const [selectedVerse, setSelectedVerse] = useState<VerseRef | null>(null);
  const translation = chosenTranslation ?? getBundledTranslation(settings.translation);
  const chapterRef = { book, chapter };

  function openVerse(ref: VerseRef): void {
    setSelectedVerse(null);
    navigation.navigate('VerseDetail', { ref, translation: chosenTranslation });
  }

  return (
    <Screen>
      <TopBar
        reservedControlCount={1}
        leading={<BackButton onPress={() => navigation.goBack()} />}
        trailing={
          <BundledTranslationControl
            value={translation}
            onChange={(value) => navigation.setParams({ translation: value })}
          />
        }
      />
      <ChapterText
        // A new chapter or highlight starts with a new scroll position.
        key={highlightedRef ? formatRef(highlightedRef) : formatChapter(chapterRef)}
        chapterRef={chapterRef}
        translation={translation}
        highlightedRef={highlightedRef}
        selectedVerse={selectedVerse}
        onSelectVerse={setSelectedVerse}
        onOpenVerse={openVerse}
      />
      <View style={[styles.toolbar, { paddingBottom }]}>
        {selectedVerse ? (
          <SelectionControls
            verseRef={selectedVerse}
            onOpen={() => openVerse(selectedVerse)}
            onClear={() => setSelectedVerse(null)}
          />
        ) : (
          <ChapterControls chapterRef={chapterRef} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
