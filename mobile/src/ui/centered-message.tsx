import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { EntranceView } from './entrance-view';
import { spacing } from './tokens';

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
  return (
    <EntranceView style={styles.container}>
      {illustration}
      <AppText role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" isCentered style={styles.text}>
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
  text: { alignSelf: 'stretch' },
});
