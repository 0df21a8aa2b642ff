import {
  TAGS_BY_VALENCE,
  type EmotionTag,
  type Valence,
} from '@faith-journal/domain/entries/emotion-tags';
import { MAX_TAG_COUNT } from '@faith-journal/domain/entries/entry';
import { getMoodValence } from '@faith-journal/domain/entries/mood-valence';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepTitle } from '../../components/step-title';
import { useDependencies } from '../../state/dependencies-context';
import { useAnnouncement } from '../../state/use-announcement';
import type { DraftEditor } from '../../state/use-drafts';
import { AppText, MAX_FONT_SCALES } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { EntranceView } from '../../ui/entrance-view';
import { MoodFace } from '../../ui/mood-face';
import { ScrollScreen } from '../../ui/scroll-screen';
import { spacing } from '../../ui/tokens';
import { TagChip } from './tag-chip';

const GROUP_TITLES: Record<Valence, string> = {
  negative: 'Heavy',
  neutral: 'In between',
  positive: 'Light',
};
const GROUP_ORDER_BY_MOOD_VALENCE: Record<Valence, Valence[]> = {
  negative: ['negative', 'neutral', 'positive'],
  neutral: ['neutral', 'positive', 'negative'],
  positive: ['positive', 'neutral', 'negative'],
};

interface TagsStepProps {
  header: ReactNode;
  editor: DraftEditor;
  onContinue: () => void;
}

export function TagsStep({ header, editor, onContinue }: TagsStepProps): ReactElement {
  const { haptics } = useDependencies();
  const { draft, getLatestDraft, updateDraft } = editor;
  const { mood, tags } = draft;
  const isAtLimit = tags.length >= MAX_TAG_COUNT;
  const countLabel = `${tags.length} of ${MAX_TAG_COUNT} chosen`;
  useAnnouncement(isAtLimit ? countLabel : null);

  const toggleTag = useCallback(
    (tag: EmotionTag): void => {
      haptics.playSelection();
      const latestTags = getLatestDraft().tags;
      if (latestTags.includes(tag)) {
        updateDraft({ tags: latestTags.filter((selectedTag) => selectedTag !== tag) });
      } else if (latestTags.length < MAX_TAG_COUNT) {
        updateDraft({ tags: [...latestTags, tag] });
      }
    },
    [getLatestDraft, haptics, updateDraft],
  );

  return (
    <ScrollScreen header={header} footer={<Button label="Continue" onPress={onContinue} />}>
      <View style={styles.heading}>
        <View style={styles.headingText}>
          <StepTitle title="Name the feeling" />
          <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALES.label}>
            {tags.length > 0 ? countLabel : `Choose up to ${MAX_TAG_COUNT}, or none`}
          </AppText>
        </View>
        <MoodFace mood={mood} size={52} />
      </View>
      {GROUP_ORDER_BY_MOOD_VALENCE[getMoodValence(mood)].map((valence, index) => (
        <EntranceView key={valence} index={index}>
          <AppText role="heading" variant="overline" color="textMuted">
            {GROUP_TITLES[valence]}
          </AppText>
          <View style={styles.chips}>
            {TAGS_BY_VALENCE[valence].map((tag) => (
              <TagChip
                key={tag}
                tag={tag}
                isSelected={tags.includes(tag)}
                isDisabled={isAtLimit && !tags.includes(tag)}
                onToggle={toggleTag}
              />
            ))}
          </View>
        </EntranceView>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingText: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
