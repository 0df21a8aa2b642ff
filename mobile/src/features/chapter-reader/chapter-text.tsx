import { getChapterVerses } from '@faith-journal/domain/bible/bundled-text';
import {
  TRANSLATION_NAMES,
  type BundledTranslation,
} from '@faith-journal/domain/bible/translations';
import {
  hasSharedVerse,
  type ChapterRef,
  type VerseRef,
} from '@faith-journal/domain/bible/verse-ref';
import { useRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { useSavedVerses } from '../../state/use-saved-verses';
import { AppText } from '../../ui/app-text';
import { createStylesHook } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { ChapterHeading } from './chapter-heading';
import { VerseRow } from './verse-row';

/** Leaves the end of the preceding verse visible above the highlight. */
const HIGHLIGHT_TOP_OFFSET = 110;

interface ChapterTextProps {
  chapterRef: ChapterRef;
  translation: BundledTranslation;
  highlightedRef?: VerseRef;
  selectedVerse: VerseRef | null;
  onSelectVerse: (verseRef: VerseRef | null) => void;
  onOpenVerse: (verseRef: VerseRef) => void;
}

/** Not virtualized: a chapter has at most 176 verses, and the highlight needs an exact offset. */
export function ChapterText({
  chapterRef,
  translation,
  highlightedRef,
  selectedVerse,
  onSelectVerse,
  onOpenVerse,
}: ChapterTextProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasUserScrolled = useRef(false);
  const savedRefs = useSavedVerses()
    .map((savedVerse) => savedVerse.ref)
    .filter(({ book, chapter }) => book === chapterRef.book && chapter === chapterRef.chapter);

  // Also runs when a change of translation or text size moves the highlight.
  function scrollToHighlight({ nativeEvent }: LayoutChangeEvent): void {
    if (hasUserScrolled.current || highlightedRef?.verseStart === 1) return;
    scrollViewRef.current?.scrollTo({
      y: nativeEvent.layout.y - HIGHLIGHT_TOP_OFFSET,
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onScrollBeginDrag={() => {
        hasUserScrolled.current = true;
      }}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <ChapterHeading chapterRef={chapterRef} />
      {getChapterVerses(chapterRef, translation).map((text, index) => {
        const verseNumber = index + 1;
        const verseRef = { ...chapterRef, verseStart: verseNumber, verseEnd: null };
        const isSelected = verseNumber === selectedVerse?.verseStart;
        return (
          <VerseRow
            key={verseNumber}
            verseNumber={verseNumber}
            text={text}
            isHighlighted={highlightedRef !== undefined && hasSharedVerse(highlightedRef, verseRef)}
            isSelected={isSelected}
            isSaved={savedRefs.some((savedRef) => hasSharedVerse(savedRef, verseRef))}
            onPress={() => onSelectVerse(isSelected ? null : verseRef)}
            onOpen={() => onOpenVerse(verseRef)}
            onLayout={verseNumber === highlightedRef?.verseStart ? scrollToHighlight : undefined}
          />
        );
      })}
      <AppText variant="overline" color="textMuted" isCentered style={styles.credit}>
        {TRANSLATION_NAMES[translation]}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { marginTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  content: { paddingHorizontal: spacing.sm },
  credit: { paddingVertical: spacing.xxl },
}));
