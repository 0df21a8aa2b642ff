import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppPressable } from './app-pressable';
import { AppText, MAX_FONT_SCALES } from './app-text';
import { createStylesHook } from './theme';
import { radius, spacing } from './tokens';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Includes its own vertical margin as touch area, so rows of chips need only a columnGap. */
export function Chip({ label, role, isSelected, isDisabled, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.label}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    justifyContent: 'center',
    minHeight: 40,
    paddingHorizontal: spacing.lg - 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
