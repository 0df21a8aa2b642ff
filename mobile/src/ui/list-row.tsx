import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, MAX_FONT_SCALES } from './app-text';
import { useTheme } from './theme';
import { spacing } from './tokens';
import { useLargeText } from './use-large-text';

export interface ListRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** The value or control at the trailing edge. */
  children?: ReactNode;
}

export function ListRow({
  icon: Icon,
  label,
  description,
  isDestructive = false,
  children,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrappingRow]}>
      {!isLargeText && (
        <Icon size={20} strokeWidth={1.8} color={isDestructive ? colors.danger : colors.primary} />
      )}
      <View style={isLargeText ? styles.wrappingText : styles.text}>
        <AppText
          color={isDestructive ? 'danger' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.label}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: 50,
    paddingVertical: spacing.sm,
  },
  wrappingRow: { flexWrap: 'wrap', rowGap: spacing.xs, paddingVertical: spacing.md },
  text: { flex: 1 },
  wrappingText: { flexGrow: 1, flexShrink: 1 },
});
