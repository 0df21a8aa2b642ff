import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CenteredMessage } from './centered-message';
import { Scene } from './scene';
import { radius, spacing } from './tokens';

const ARCH_WIDTH = 200;

interface EmptyStateProps {
  /** Selects the scene inside the arch. */
  settingIndex: number;
  title: string;
  message?: string;
  /** The one action, a compact Button. */
  children?: ReactNode;
}

export function EmptyState({ settingIndex, ...messageProps }: EmptyStateProps): ReactElement {
  const illustration = (
    <View style={styles.arch}>
      <Scene settingIndex={settingIndex} style={StyleSheet.absoluteFill} />
    </View>
  );
  return <CenteredMessage illustration={illustration} {...messageProps} />;
}

const styles = StyleSheet.create({
  arch: {
    width: ARCH_WIDTH,
    height: 170,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
  },
});
