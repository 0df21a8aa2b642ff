import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppPressable } from './app-pressable';
import { useControlColors, type ControlVariant } from './control-colors';
import { MIN_TOUCH_SIZE, radius } from './tokens';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ControlVariant;
  /** State of a toggle. A selected icon is filled. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  isSelected,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { backgroundColor, color } = useControlColors(variant);
  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      <Icon size={21} strokeWidth={1.9} color={color} fill={isSelected ? color : 'none'} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
  },
});
