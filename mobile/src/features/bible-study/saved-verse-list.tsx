import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import { formatCount } from '@faith-journal/domain/text/format-count';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import {
  sortSavedVerses,
  type SavedVerseOrder,
} from '@faith-journal/domain/verses/sort-saved-verses';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncChip } from '../../components/sync-chip';
import { AppText } from '../../ui/app-text';
import { EntranceView } from '../../ui/entrance-view';
import { ScrollEdge } from '../../ui/scroll-edge';
import { SegmentedControl } from '../../ui/segmented-control';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { OrphanedDrafts } from './orphaned-drafts';
import { SavedVerseCard } from './saved-verse-card';

function renderSavedVerse({ item, index }: ListRenderItemInfo<SavedVerse>): ReactElement {
  return (
    <EntranceView index={index} style={styles.item}>
      <SavedVerseCard savedVerse={item} />
    </EntranceView>
  );
}

export function SavedVerseList({ savedVerses }: { savedVerses: SavedVerse[] }): ReactElement {
  const [order, setOrder] = useState<SavedVerseOrder>('date');
  const sortedVerses = useMemo(() => sortSavedVerses(savedVerses, order), [savedVerses, order]);
  const isLargeText = useLargeText();
  const listRef = useRef<FlashListRef<SavedVerse>>(null);
  useScrollToTop(listRef);
  const orderOptions: { value: SavedVerseOrder; label: string }[] = [
    { value: 'date', label: isLargeText ? 'Date' : 'By date' },
    { value: 'book', label: isLargeText ? 'Book' : 'By book' },
  ];
  const header = (
    <>
      <OrphanedDrafts style={styles.drafts} />
      <View style={styles.summary}>
        <AppText variant="overline" color="textMuted" style={styles.count}>
          {formatCount(savedVerses.length, 'verse')}
        </AppText>
        <SyncChip />
      </View>
    </>
  );
  return (
    <>
      <View style={styles.orderControl}>
        <SegmentedControl
          label="Sort order"
          options={orderOptions}
          value={order}
          onChange={setOrder}
        />
      </View>
      {/* Recycled rows keep their view order, which screen readers follow, so a new order remounts. */}
      <ScrollEdge key={order}>
        {(scrollProps) => (
          <FlashList
            {...scrollProps}
            ref={listRef}
            data={sortedVerses}
            keyExtractor={(savedVerse) => formatRefKey(savedVerse.ref)}
            renderItem={renderSavedVerse}
            ListHeaderComponent={header}
            // The default would insert a new or restored first row above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </ScrollEdge>
    </>
  );
}

const styles = StyleSheet.create({
  orderControl: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.sm },
  drafts: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_PADDING,
  },
  count: { flex: 1 },
  item: { paddingBottom: spacing.md },
});
