import { countTags } from '@faith-journal/domain/entries/count-tags';
import {
  EMOTION_TAGS,
  getTagLabel,
  type EmotionTag,
} from '@faith-journal/domain/entries/emotion-tags';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Account } from '../../state/account';
import { useAccountSelector } from '../../state/account-context';
import { listRecentEntries } from '../../state/entry-queries';
import { Chip } from '../../ui/chip';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';

/** Usage is counted in this many of the newest entries, so that the rest stay unparsed. */
const SAMPLE_ENTRY_COUNT = 100;

interface TagFilterProps {
  selectedTags: readonly EmotionTag[];
  onChange: (tags: EmotionTag[]) => void;
  onScrollBegin: () => void;
}

function listTagsByUsage({ storage }: Account): EmotionTag[] {
  const entries = listRecentEntries(storage.entries.getIndex(), SAMPLE_ENTRY_COUNT);
  const countsByTag = countTags(entries);
  return [...EMOTION_TAGS].sort(
    (first, second) => (countsByTag.get(second) ?? 0) - (countsByTag.get(first) ?? 0),
  );
}

export const TagFilter = memo(function TagFilter({
  selectedTags,
  onChange,
  onScrollBegin,
}: TagFilterProps): ReactElement {
  const tags = useAccountSelector(listTagsByUsage);

  function toggleTag(tag: EmotionTag): void {
    const otherTags = selectedTags.filter((selectedTag) => selectedTag !== tag);
    onChange(selectedTags.includes(tag) ? otherTags : [...otherTags, tag]);
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={onScrollBegin}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="checkbox"
        label="All"
        isSelected={selectedTags.length === 0}
        onPress={() => onChange([])}
      />
      {tags.map((tag) => (
        <Chip
          key={tag}
          role="checkbox"
          label={getTagLabel(tag)}
          isSelected={selectedTags.includes(tag)}
          onPress={() => toggleTag(tag)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_PADDING },
  chips: { columnGap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
});
