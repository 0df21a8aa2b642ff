import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { createStylesHook, useTheme } from './theme';
import { radius, spacing } from './tokens';
import { useLargeText } from './use-large-text';

interface NoticeProps {
  icon: LucideIcon;
  title?: string;
  message: string;
  /** The next step, a compact Button. */
  children?: ReactNode;
}

/** An inline message about the state of the content around it. */
export function Notice({ icon: Icon, title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useLargeText();
  return (
    <View style={styles.notice}>
      {!isLargeText && <Icon size={19} color={colors.accent} />}
      <View style={styles.content}>
        {title !== undefined && <AppText variant="smallLabel">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
}));
