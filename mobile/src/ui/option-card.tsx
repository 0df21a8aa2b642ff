import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Card } from './card';
import { createStylesHook, useTheme } from './theme';
import { radius, spacing } from './tokens';
import { useLargeText } from './use-large-text';

interface OptionCardProps {
  title: string;
  description: string;
  /** Omitted at large text sizes, where the text needs the width. */
  illustration?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** One radio button of a group. */
export function OptionCard({
  title,
  description,
  illustration,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <AppPressable
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Card style={[styles.card, isSelected && styles.selectedCard]}>
        {!isLargeText && illustration}
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        </View>
        <View style={[styles.radio, isSelected && styles.selectedRadio]}>
          {isSelected && <Check size={16} strokeWidth={2.4} color={colors.onPrimary} />}
        </View>
      </Card>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  text: { flex: 1 },
  radio: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  selectedRadio: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
