import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { useControlColors, type ControlVariant } from '../../ui/control-colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';

/** The toolbar does not scroll, so its growth would take the chapter's space. */
const MAX_FONT_SCALE = 1.4;

interface ToolbarButtonProps {
  label: string;
  accessibilityLabel?: string;
  trailingIcon: LucideIcon;
  variant: ControlVariant;
  onPress: () => void;
}

/** Fills the space between the toolbar's two icon buttons. */
export function ToolbarButton({
  label,
  accessibilityLabel = label,
  trailingIcon: Icon,
  variant,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const { backgroundColor, color } = useControlColors(variant);
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <AppText
        variant="label"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
      <Icon size={17} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
