import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { MoodFace } from '../../ui/mood-face';
import { createStylesHook, useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

/** The columns of the calendar cannot wrap. */
export const MAX_CALENDAR_FONT_SCALE = 1.5;
const FACE_SIZE = 34;

interface CalendarCellProps {
  label: string;
  accessibilityLabel: string;
  /** Null when the day or month has no entries. */
  averageMood: number | null;
  isToday?: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** A day or a month, as a mood face above its label. */
export function CalendarCell({
  label,
  accessibilityLabel,
  averageMood,
  isToday = false,
  isSelected,
  isDisabled,
  onPress,
}: CalendarCellProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isEmphasized = isToday || isSelected;
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      {averageMood === null ? (
        <View style={[styles.emptyFace, isToday && styles.todayFace]}>
          {isToday && <Plus size={18} color={colors.onPrimary} />}
        </View>
      ) : (
        <MoodFace mood={averageMood} size={FACE_SIZE} />
      )}
      <AppText
        variant={isEmphasized ? 'smallLabel' : 'caption'}
        color={isEmphasized ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selectedCell: { backgroundColor: colors.primarySoft },
  emptyFace: {
    alignItems: 'center',
    justifyContent: 'center',
    width: FACE_SIZE,
    height: FACE_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  todayFace: { backgroundColor: colors.primary },
  label: { fontSize: 13, lineHeight: 16 },
}));
