import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_FONT_SCALES } from './app-text';
import { createStylesHook, useTheme } from './theme';
import { typography } from './tokens';
import { useFittingFontScale } from './use-fitting-font-scale';

/**
 * A multiline input for the user's own words. It fills a ScrollScreen's free space and scrolls its
 * own text, which keeps the caret above the keyboard.
 */
export function WritingInput(inputProps: ComponentPropsWithRef<typeof TextInput>): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const fittingFontScale = useFittingFontScale(typography.reading.fontSize);
  return (
    <TextInput
      multiline
      textAlignVertical="top"
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES.label, fittingFontScale)}
      style={[styles.input, isKeyboardVisible && styles.inputAboveKeyboard]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // With an explicit height, the input grows into the free space and not with its text.
  input: { ...typography.reading, flexGrow: 1, height: 128, padding: 0, color: colors.text },
  inputAboveKeyboard: { height: typography.reading.lineHeight },
}));
