import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { getScene, getSceneIndex, Scene } from './scene';
import { radius, spacing } from './tokens';

interface SceneCardProps {
  /** A `key` in data/scenes.json. */
  sceneKey: string;
  title: string;
  message: string;
}

/** A scene with a heading and a sentence on its ground. */
export function SceneCard({ sceneKey, title, message }: SceneCardProps): ReactElement {
  const settingIndex = getSceneIndex(sceneKey);
  return (
    <View style={styles.card}>
      <Scene settingIndex={settingIndex} />
      <View style={[styles.text, { backgroundColor: getScene(settingIndex).groundColor }]}>
        <AppText role="heading" variant="title" color="sceneText">
          {title}
        </AppText>
        <AppText variant="caption" color="sceneTextMuted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.hero },
  text: { gap: 2, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
