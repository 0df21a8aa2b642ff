import { BOOKS, getBook } from '@faith-journal/domain/bible/books';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import type { StackScreenProps } from '../../route-params';
import { Card } from '../../ui/card';
import { useReduceMotion } from '../../ui/reduce-motion';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollEdge } from '../../ui/scroll-edge';
import { SegmentedControl } from '../../ui/segmented-control';
import { createStylesHook } from '../../ui/theme';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { useBottomPadding } from '../../ui/use-bottom-padding';
import { useLargeText } from '../../ui/use-large-text';
import { BookRow } from './book-row';
import { ChapterGrid } from './chapter-grid';

/** Leaves the preceding book visible. */
const EXPANDED_BOOK_TOP_OFFSET = 43;

export function BookPickerScreen({
  navigation,
  route,
}: StackScreenProps<'BookPicker'>): ReactElement {
  const currentChapter = route.params?.currentChapter;
  const currentBook = currentChapter ? getBook(currentChapter.book) : null;
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const isLargeText = useLargeText();
  const isReduceMotionEnabled = useReduceMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [testament, setTestament] = useState(currentBook?.testament ?? 'OT');
  const [expandedBook, setExpandedBook] = useState(currentBook);
  const testamentOptions = [
    { value: 'OT', label: isLargeText ? 'Old' : 'Old Testament' },
    { value: 'NT', label: isLargeText ? 'New' : 'New Testament' },
  ];

  function scrollToExpandedBook({ nativeEvent }: LayoutChangeEvent): void {
    const animated = expandedBook !== currentBook && !isReduceMotionEnabled;
    scrollViewRef.current?.scrollTo({
      y: nativeEvent.layout.y - EXPANDED_BOOK_TOP_OFFSET,
      animated,
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Books" onBack={() => navigation.goBack()} />
      <View style={styles.section}>
        <SegmentedControl
          label="Testament"
          options={testamentOptions}
          value={testament}
          onChange={setTestament}
        />
      </View>
      <ScrollEdge key={testament}>
        {(scrollProps) => (
          <ScrollView
            {...scrollProps}
            ref={scrollViewRef}
            contentContainerStyle={[styles.section, { paddingBottom }]}
          >
            <Card style={styles.card}>
              {BOOKS.filter((book) => book.testament === testament).map((book, index) => {
                const isExpanded = book === expandedBook;
                return (
                  <View
                    key={book.name}
                    onLayout={(event) => isExpanded && scrollToExpandedBook(event)}
                    style={index > 0 && styles.divider}
                  >
                    <BookRow
                      book={book}
                      isExpanded={isExpanded}
                      onPress={() => setExpandedBook(isExpanded ? null : book)}
                    />
                    {isExpanded && <ChapterGrid book={book} currentChapter={currentChapter} />}
                  </View>
                );
              })}
            </Card>
          </ScrollView>
        )}
      </ScrollEdge>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: { paddingHorizontal: SCREEN_PADDING, paddingVertical: spacing.sm },
  card: { paddingVertical: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
