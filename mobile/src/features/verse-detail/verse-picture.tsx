import { scaleLinear } from 'd3-scale';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VerseText } from '../../state/use-verse-text';
import { AppText } from '../../ui/app-text';
import { getScene, Scene } from '../../ui/scene';
import { spacing } from '../../ui/tokens';

const LINE_HEIGHT_RATIO = 1.36;

/** Maps a passage's length in characters to its font size. */
const getFontSize = scaleLinear([40, 200, 600], [27, 19, 14]).clamp(true);

interface VersePictureProps {
  viewRef: Ref<View>;
  reference: string;
  verseText: VerseText;
  settingIndex: number;
}

/** The shared image. It is the same in both themes and at every system text size. */
export function VersePicture({
  viewRef,
  reference,
  verseText,
  settingIndex,
}: VersePictureProps): ReactElement {
  const fontSize = Math.round(getFontSize(verseText.text.length));
  return (
    <View
      ref={viewRef}
      // A flattened view has no native view to capture.
      collapsable={false}
      accessible
      role="img"
      aria-label={`${verseText.text} ${reference}, ${verseText.translation}`}
      style={{ backgroundColor: getScene(settingIndex).groundColor }}
    >
      <Scene settingIndex={settingIndex} />
      <View style={styles.passage}>
        <AppText
          variant="scripture"
          color="sceneText"
          isCentered
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }}
        >
          {verseText.text}
        </AppText>
        <AppText variant="overline" color="sceneAccent" isCentered allowFontScaling={false}>
          {reference} · {verseText.translation}
        </AppText>
      </View>
      <AppText
        variant="title"
        color="sceneTextMuted"
        isCentered
        allowFontScaling={false}
        style={styles.appName}
      >
        Faith Mood Journal
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 150,
    paddingTop: spacing.xs,
    paddingHorizontal: 24,
  },
  appName: { paddingTop: spacing.xl, paddingBottom: spacing.lg, fontSize: 12, lineHeight: 16 },
});
