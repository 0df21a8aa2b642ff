import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSceneIndex, Scene } from './scene';
import { radius } from './tokens';
import { useLargeText } from './use-large-text';

/** A full-width scene, omitted at large text sizes. sceneKey is a `key` in data/scenes.json. */
export function SceneBanner({ sceneKey }: { sceneKey: string }): ReactElement | null {
  if (useLargeText()) return null;
  return (
    <View style={styles.banner}>
      <Scene settingIndex={getSceneIndex(sceneKey)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: radius.card },
});
