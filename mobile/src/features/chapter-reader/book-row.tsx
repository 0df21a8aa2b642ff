import type { Book } from '@faith-journal/domain/bible/books';
import { formatCount } from '@faith-journal/domain/text/format-count';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../ui/app-pressable';
import { AppText, MAX_FONT_SCALES } from '../../ui/app-text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';

interface BookRowProps {
  book: Book;
  isExpanded: boolean;
  onPress: () => void;
}

export function BookRow({ book, isExpanded, onPress }: BookRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  const chapterCountLabel = formatCount(book.verseCounts.length, 'chapter');
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <AppPressable
      aria-label={`${book.name}, ${chapterCountLabel}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <AppText
        variant="scripture"
        color={isExpanded ? 'primary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        style={styles.name}
      >
        {book.name}
      </AppText>
      {!isLargeText && (
        <AppText variant="caption" color="textMuted">
          {chapterCountLabel}
        </AppText>
      )}
      <Chevron size={18} color={colors.textMuted} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  name: { flex: 1, paddingTop: spacing.xs },
});
