import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSceneIndex, Scene } from './scene';
import { radius } from './tokens';

/** A scene as a full-width picture. sceneKey is a `key` in data/scenes.json. */
export function SceneBanner({ sceneKey }: { sceneKey: string }): ReactElement {
  return (
    <View style={styles.banner}>
      <Scene settingIndex={getSceneIndex(sceneKey)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', borderRadius: radius.card },
});
