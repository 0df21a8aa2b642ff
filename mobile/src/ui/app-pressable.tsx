import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReduceMotion } from './reduce-motion';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label, and shows the pressed and disabled states. */
export function AppPressable({
  style,
  disabled,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const pressedStyle = useReduceMotion() ? styles.faded : styles.scaled;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.7 },
  scaled: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
