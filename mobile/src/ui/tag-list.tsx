import {
  getTagLabel,
  getTagValence,
  type EmotionTag,
} from '@faith-journal/domain/entries/emotion-tags';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { useTheme } from './theme';
import { radius, spacing } from './tokens';

export function TagList({ tags }: { tags: readonly EmotionTag[] }): ReactElement | null {
  const { tagColors } = useTheme();
  if (tags.length === 0) return null;
  return (
    <View style={styles.list}>
      {tags.map((tag) => {
        const { background, text } = tagColors[getTagValence(tag)];
        return (
          <View key={tag} style={[styles.tag, { backgroundColor: background }]}>
            <AppText variant="smallLabel" style={[styles.label, { color: text }]}>
              {getTagLabel(tag)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  tag: { paddingHorizontal: 10, paddingVertical: spacing.xs - 1, borderRadius: radius.pill },
  label: { fontSize: 13 },
});
