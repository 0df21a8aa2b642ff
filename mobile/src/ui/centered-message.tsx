import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, MAX_FONT_SCALES } from './app-text';
import { EntranceView } from './entrance-view';
import { spacing } from './tokens';
import { useSmallWindow } from './use-small-window';

interface CenteredMessageProps {
  /** An IconBadge for a failed, offline or finished state. */
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The next step, a compact Button. */
  children?: ReactNode;
}

export function CenteredMessage({
  illustration,
  title,
  message,
  children,
}: CenteredMessageProps): ReactElement {
  const isSmallWindow = useSmallWindow();
  return (
    <EntranceView style={[styles.container, isSmallWindow && styles.compactContainer]}>
      {illustration}
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALES.label}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
      {children}
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
  },
  compactContainer: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  title: { alignSelf: 'stretch' },
  message: { width: '100%', maxWidth: 320, marginTop: -spacing.xs, marginBottom: spacing.sm },
});
