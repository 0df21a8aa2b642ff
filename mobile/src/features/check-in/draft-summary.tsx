import { formatRelativeDate } from '@faith-journal/domain/calendar/format-date';
import { getMoodLabel } from '@faith-journal/domain/entries/mood';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Draft } from '../../state/use-drafts';
import { useLocaleSettings, useToday } from '../../state/use-local-time';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { MoodFace } from '../../ui/mood-face';
import { TagList } from '../../ui/tag-list';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

interface DraftSummaryProps {
  draft: Draft;
  onPress: () => void;
}

/** What the earlier steps set. At large text sizes the tags give their space to the editor. */
export function DraftSummary({ draft, onPress }: DraftSummaryProps): ReactElement {
  const isLargeText = useLargeText();
  const { usesDayFirstDates } = useLocaleSettings();
  const dateLabel = formatRelativeDate(draft.localDate, usesDayFirstDates, useToday());
  return (
    <AppPressable
      aria-label={`Change mood or date: ${[getMoodLabel(draft.mood), dateLabel, ...draft.tags].join(', ')}`}
      onPress={onPress}
      style={styles.row}
    >
      <MoodFace mood={draft.mood} size={28} />
      <AppText variant="smallLabel" color="primary">
        {dateLabel}
      </AppText>
      {!isLargeText && <TagList tags={draft.tags} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
});
