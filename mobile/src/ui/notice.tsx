import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { Card } from './card';
import { useTheme } from './theme';
import { spacing } from './tokens';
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
  const isLargeText = useLargeText();
  return (
    <Card tone="accent" style={styles.notice}>
      {!isLargeText && <Icon size={19} color={colors.accent} />}
      <View style={styles.content}>
        {title !== undefined && <AppText variant="smallLabel">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
