import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, MAX_FONT_SCALES } from './app-text';
import { Button } from './button';
import { createStylesHook, ThemeContext, THEMES } from './theme';
import { radius, spacing } from './tokens';
import { useLargeText } from './use-large-text';

export interface SnackbarProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Dark in both themes. */
export function Snackbar({ message, action }: SnackbarProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <ThemeContext value={THEMES.dark}>
      <View style={[styles.snackbar, isLargeText && styles.wrapped]}>
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALES.label} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button variant="plain" isCompact label={action.label} onPress={action.onPress} />
        )}
      </View>
    </ThemeContext>
  );
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: scheme === 'light' ? colors.text : colors.primarySoft,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  wrapped: { flexWrap: 'wrap' },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: 10 },
}));
