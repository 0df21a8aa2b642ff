import type { Book } from '@faith-journal/domain/bible/books';
import { formatChapter, type ChapterRef } from '@faith-journal/domain/bible/verse-ref';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { useOpenChapter } from './use-open-chapter';

const CELL_PADDING = 3;

interface ChapterGridProps {
  book: Book;
  currentChapter?: ChapterRef;
}

export function ChapterGrid({ book, currentChapter }: ChapterGridProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const openChapter = useOpenChapter();
  return (
    <View style={styles.grid}>
      {book.verseCounts.map((_, index) => {
        const chapterRef = { book: book.name, chapter: index + 1 };
        const isCurrent =
          currentChapter?.book === book.name && currentChapter.chapter === chapterRef.chapter;
        return (
          <AppPressable
            key={chapterRef.chapter}
            aria-label={formatChapter(chapterRef)}
            aria-selected={isCurrent}
            onPress={() => openChapter(chapterRef)}
            style={[styles.touchArea, isLargeText && styles.wideTouchArea]}
          >
            <View style={[styles.cell, isCurrent && styles.currentCell]}>
              <AppText variant="label" color={isCurrent ? 'onPrimary' : 'text'} isCentered>
                {chapterRef.chapter}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
    paddingBottom: spacing.md,
  },
  // Just under a fifth, so that rounding cannot wrap the last cell of a row.
  touchArea: { width: '19.99%', padding: CELL_PADDING },
  wideTouchArea: { width: '33.33%' },
  cell: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  currentCell: { backgroundColor: colors.primary },
}));
