import { getTagLabel, type EmotionTag } from '@faith-journal/domain/entries/emotion-tags';
import { memo, type ReactElement } from 'react';
import { Chip } from '../../ui/chip';

interface TagChipProps {
  tag: EmotionTag;
  isSelected: boolean;
  isDisabled: boolean;
  /** Must be stable, so that a toggle renders only the chips whose state changes. */
  onToggle: (tag: EmotionTag) => void;
}

export const TagChip = memo(function TagChip({
  tag,
  onToggle,
  ...chipProps
}: TagChipProps): ReactElement {
  return (
    <Chip role="checkbox" label={getTagLabel(tag)} onPress={() => onToggle(tag)} {...chipProps} />
  );
});
