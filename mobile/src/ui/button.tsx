import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { useControlColors, type ControlVariant } from './control-colors';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { useLargeText } from './use-large-text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  variant?: ControlVariant;
  /** Omitted at large text sizes, where label needs the width. */
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows an activity indicator and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = useControlColors(variant);
  const isLargeText = useLargeText();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, isCompact && styles.compactButton, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && !isLargeText && Icon && <Icon size={18} color={color} />}
      <AppText
        variant="label"
        isCentered
        style={[styles.label, !isCompact && styles.largeLabel, { color }]}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 54,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.hero,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 17 },
});
