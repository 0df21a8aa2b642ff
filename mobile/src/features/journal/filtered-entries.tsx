import type { EmotionTag } from '@faith-journal/domain/entries/emotion-tags';
import { formatEntryCount } from '@faith-journal/domain/text/format-journal-size';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadProgress } from '../../components/download-progress';
import { useAccount } from '../../state/account-context';
import { preloadJournal, useEntrySearch } from '../../state/use-all-entries';
import { useAnnouncement } from '../../state/use-announcement';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { CenteredMessage } from '../../ui/centered-message';
import { IconBadge } from '../../ui/icon-badge';
import { spacing } from '../../ui/tokens';
import { EntryList } from './entry-list';
import { EntryListSkeleton } from './entry-list-skeleton';
import { SearchField } from './search-field';
import { TagFilter } from './tag-filter';

const NO_MATCHES_TITLE = 'No entries match';

function describeMatches(matchCount: number | undefined): string {
  if (matchCount === undefined) return 'Searching your journal';
  if (matchCount === 0) return NO_MATCHES_TITLE;
  return `${formatEntryCount(matchCount)} found`;
}

/** The journal's entries, with the search field and tag filter that narrow them. */
export function FilteredEntries(): ReactElement {
  const account = useAccount();
  const [searchText, setSearchText] = useState('');
  const [tags, setTags] = useState<EmotionTag[]>([]);
  const query = searchText.trim();
  const entryKeys = useEntrySearch(query, tags);
  const hasFilter = query !== '' || tags.length > 0;
  const hasNoMatches = hasFilter && entryKeys?.length === 0;
  const summary = describeMatches(entryKeys?.length);
  useAnnouncement(hasFilter ? summary : null);

  // Starts before the first keystroke or tag, because a filter needs every entry parsed.
  const prepareSearch = useCallback(() => preloadJournal(account), [account]);

  function clearFilter(): void {
    setSearchText('');
    setTags([]);
  }

  const header = (
    <View style={styles.header}>
      <SearchField value={searchText} onChange={setSearchText} onFocus={prepareSearch} />
      <TagFilter selectedTags={tags} onChange={setTags} onScrollBegin={prepareSearch} />
      <DownloadProgress />
      {hasFilter && !hasNoMatches && (
        <AppText variant="caption" color="accent">
          {summary}
        </AppText>
      )}
    </View>
  );
  const placeholder = hasNoMatches ? (
    <CenteredMessage
      illustration={<IconBadge icon={SearchX} />}
      title={NO_MATCHES_TITLE}
      message="Try other words, or another feeling."
    >
      <Button isCompact variant="soft" label="Show all entries" onPress={clearFilter} />
    </CenteredMessage>
  ) : (
    <EntryListSkeleton />
  );
  return (
    <EntryList
      entryKeys={entryKeys ?? []}
      query={query}
      header={header}
      placeholder={placeholder}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
});
