import {
  EMOTION_TAGS,
  getTagLabel,
  type EmotionTag,
} from '@faith-journal/domain/entries/emotion-tags';
import type { Entry } from '@faith-journal/domain/entries/entry';
import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecentEntries } from '../../state/use-entries';
import { Chip } from '../../ui/chip';
import { SCREEN_PADDING, spacing } from '../../ui/tokens';

/** Usage is counted in this many of the newest entries, so that the rest stay unparsed. */
const SAMPLE_ENTRY_COUNT = 100;

interface TagFilterProps {
  selectedTags: readonly EmotionTag[];
  onChange: (tags: EmotionTag[]) => void;
  onScrollBegin: () => void;
}

function sortTagsByUsage(entries: readonly Entry[]): EmotionTag[] {
  return EMOTION_TAGS.map((tag) => ({
    tag,
    entryCount: entries.filter((entry) => entry.tags.includes(tag)).length,
  }))
    .sort((first, second) => second.entryCount - first.entryCount)
    .map(({ tag }) => tag);
}

export const TagFilter = memo(function TagFilter({
  selectedTags,
  onChange,
  onScrollBegin,
}: TagFilterProps): ReactElement {
  const recentEntries = useRecentEntries(SAMPLE_ENTRY_COUNT);
  const tags = useMemo(() => sortTagsByUsage(recentEntries), [recentEntries]);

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
