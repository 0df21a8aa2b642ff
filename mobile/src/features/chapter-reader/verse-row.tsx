import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { TypesetVerse } from './typeset-verse';

// Of the bundled translations, only the WEB omits verses.
const OMISSION_NOTE = 'The WEB leaves out this verse. You can read it in the KJV.';
/** Lets a screen reader open a verse without moving to the toolbar. */
const OPEN_ACTION = { name: 'open', label: 'Open verse' };

interface VerseRowProps {
  verseNumber: number;
  /** Empty when the translation omits the verse. */
  text: string;
  isHighlighted: boolean;
  isSelected: boolean;
  isSaved: boolean;
  onPress: () => void;
  onOpen: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function VerseRow({
  verseNumber,
  text,
  isHighlighted,
  isSelected,
  isSaved,
  onPress,
  onOpen,
  onLayout,
}: VerseRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <AppPressable
      aria-label={`Verse ${verseNumber}${isSaved ? ', saved' : ''}. ${text || OMISSION_NOTE}`}
      aria-selected={isSelected}
      accessibilityActions={[OPEN_ACTION]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === OPEN_ACTION.name) onOpen();
      }}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.verse,
        !isLargeText && styles.row,
        isHighlighted && styles.highlighted,
        isSelected && styles.selected,
      ]}
    >
      <View style={isLargeText ? styles.numberLine : styles.numberColumn}>
        <AppText variant="smallLabel" color="accent" style={styles.number}>
          {verseNumber}
        </AppText>
        {isSaved && (
          <Bookmark size={isLargeText ? 22 : 12} color={colors.primary} fill={colors.primary} />
        )}
      </View>
      <View style={!isLargeText && styles.textColumn}>
        {text === '' ? (
          <AppText variant="caption" color="textMuted" style={styles.omissionNote}>
            {OMISSION_NOTE}
          </AppText>
        ) : (
          <TypesetVerse text={text} />
        )}
      </View>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  verse: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.xs },
  highlighted: { backgroundColor: colors.accentSoft },
  selected: { backgroundColor: colors.primarySoft },
  numberColumn: { alignItems: 'flex-end', minWidth: 26, paddingTop: 2 },
  numberLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  number: { fontSize: 12, fontVariant: ['tabular-nums'] },
  textColumn: { flex: 1 },
  omissionNote: { paddingTop: 2, paddingBottom: spacing.sm },
}));
