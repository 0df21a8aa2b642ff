import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { AppText, MAX_FONT_SCALES } from './app-text';
import { createStylesHook, useTheme } from './theme';
import { radius, spacing, typography } from './tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="smallLabel" color="textMuted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        style={[styles.input, errorMessage !== undefined && styles.invalidInput, style]}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  invalidInput: { borderColor: colors.danger },
}));
