import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArchedScene } from './arched-scene';
import { CenteredMessage } from './centered-message';
import { spacing } from './tokens';
import { useLargeText } from './use-large-text';
import { useSmallWindow } from './use-small-window';

interface EmptyStateProps {
  /** A `key` in data/scenes.json. */
  sceneKey: string;
  title: string;
  message?: string;
  /** The one action, a compact Button. */
  children?: ReactNode;
}

export function EmptyState({ sceneKey, ...messageProps }: EmptyStateProps): ReactElement {
  const isLargeText = useLargeText();
  const isSmallWindow = useSmallWindow();
  const sceneWidth = isLargeText || isSmallWindow ? 140 : 200;
  const illustration = (
    <View style={styles.illustration}>
      <ArchedScene sceneKey={sceneKey} width={sceneWidth} />
    </View>
  );
  return <CenteredMessage illustration={illustration} {...messageProps} />;
}

const styles = StyleSheet.create({
  illustration: { marginBottom: spacing.sm },
});
