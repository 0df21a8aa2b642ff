import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSceneIndex, Scene } from './scene';
import { radius } from './tokens';

/** A scene cropped to an arched window. sceneKey is a `key` in data/scenes.json. */
export function ArchedScene({
  sceneKey,
  width,
}: {
  sceneKey: string;
  width: number;
}): ReactElement {
  return (
    <View
      style={[
        styles.arch,
        { width, borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 },
      ]}
    >
      <Scene settingIndex={getSceneIndex(sceneKey)} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  arch: { aspectRatio: 20 / 17, overflow: 'hidden', borderRadius: radius.control },
});
