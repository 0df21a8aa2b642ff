import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, MAX_FONT_SCALES } from '../../ui/app-text';
import { EntranceView } from '../../ui/entrance-view';
import { spacing } from '../../ui/tokens';

/** Enlarged text fits the sky without scrolling up to this length, in a window of this height. */
const MAX_ENLARGED_TEXT_LENGTH = 170;
const MIN_ENLARGED_WINDOW_HEIGHT = 760;

interface PrayerStepProps {
  title: string;
  text: string;
  /** The text's credit. */
  children: ReactNode;
}

export function PrayerStep({ title, text, children }: PrayerStepProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isEnlarged =
    text.length <= MAX_ENLARGED_TEXT_LENGTH && height / fontScale >= MIN_ENLARGED_WINDOW_HEIGHT;
  return (
    <View style={styles.step}>
      <AppText role="heading" variant="overline" color="sceneAccent" isCentered>
        {title}
      </AppText>
      <EntranceView key={text} style={styles.content}>
        <AppText
          variant="scripture"
          maxFontSizeMultiplier={MAX_FONT_SCALES.label}
          color="sceneText"
          isCentered
          style={[styles.text, isEnlarged && styles.enlargedText]}
        >
          {text}
        </AppText>
        {children}
      </EntranceView>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md, paddingHorizontal: 24, paddingVertical: spacing.sm },
  content: { alignItems: 'center', gap: spacing.sm },
  text: { alignSelf: 'stretch' },
  enlargedText: { fontSize: 27, lineHeight: 38 },
});
