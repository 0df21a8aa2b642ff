import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../components/use-app-navigation';
import { getEntryDate, useEntryIndex } from '../../state/use-entries';
import { ScrollEdge } from '../../ui/scroll-edge';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';
import { EntryListItem } from './entry-list-item';

// Scroll anchoring would push a new entry, and the search field, above the viewport.
const SCROLL_ANCHORING = { disabled: true };

interface EntryListProps {
  /** Newest first. An entry is parsed when its row renders. */
  entryKeys: readonly string[];
  query: string;
  header: ReactElement;
  /** Shown while entryKeys is empty. */
  placeholder: ReactElement;
}

export function EntryList({ entryKeys, query, header, placeholder }: EntryListProps): ReactElement {
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<string>>(null);
  // As state, this would render every row again when the list loads.
  const hasLoadedRef = useRef(false);
  const shouldAnimateEntrance = useCallback(() => !hasLoadedRef.current, []);
  const newestEntryKey = useEntryIndex().entryKeys[0];
  useScrollToTop(listRef);

  // Reveals an entry saved on another screen. One that syncs in during reading does not scroll.
  useEffect(() => {
    if (!navigation.isFocused()) listRef.current?.scrollToTop();
  }, [navigation, newestEntryKey]);

  return (
    <ScrollEdge>
      {(scrollProps) => (
        <FlashList
          {...scrollProps}
          ref={listRef}
          data={entryKeys}
          keyExtractor={(entryKey) => entryKey}
          renderItem={({ item: entryKey, index }) => (
            <EntryListItem
              entryKey={entryKey}
              index={index}
              query={query}
              hasDayHeading={getEntryDate(entryKey) !== getEntryDate(entryKeys[index - 1] ?? '')}
              shouldAnimateEntrance={shouldAnimateEntrance}
            />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={placeholder}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onLoad={() => {
            hasLoadedRef.current = true;
          }}
          contentContainerStyle={styles.content}
        />
      )}
    </ScrollEdge>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xl },
});
