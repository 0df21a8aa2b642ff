import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchedScene } from './arched-scene';
import { CenteredMessage } from './centered-message';
import { spacing } from './tokens';

interface EmptyStateProps {
  /** A `key` in data/scenes.json. */
  sceneKey: string;
  title: string;
  message?: string;
  /** The one action, a compact Button. */
  children?: ReactNode;
}

export function EmptyState({ sceneKey, ...messageProps }: EmptyStateProps): ReactElement {
  const illustration = (
    <View style={styles.illustration}>
      <ArchedScene sceneKey={sceneKey} width={200} />
    </View>
  );
  return <CenteredMessage illustration={illustration} {...messageProps} />;
}

const styles = StyleSheet.create({
  illustration: { marginBottom: spacing.sm },
});
