import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { AppPressable } from '../../ui/app-pressable';
import { AppText } from '../../ui/app-text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../ui/tokens';

interface WritingPromptProps {
  prompt: string;
  onSkip: () => void;
}

export function WritingPrompt({ prompt, onSkip }: WritingPromptProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={`Writing prompt: ${prompt}`}
      accessibilityHint="Shows another prompt"
      onPress={onSkip}
      style={styles.card}
    >
      <AppText variant="caption" color="accent" style={styles.text}>
        {prompt}
      </AppText>
      <RefreshCw size={18} strokeWidth={1.8} color={colors.accent} />
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    padding: 14,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
  text: { flex: 1 },
}));
