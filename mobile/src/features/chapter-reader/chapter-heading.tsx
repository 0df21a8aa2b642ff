import { formatChapter, type ChapterRef } from '@faith-journal/domain/bible/verse-ref';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../ui/app-text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

export function ChapterHeading({ chapterRef }: { chapterRef: ChapterRef }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="heading" aria-label={formatChapter(chapterRef)} style={styles.heading}>
      <AppText
        variant="overline"
        color="accent"
        isCentered
        maxFontSizeMultiplier={1.7}
        style={styles.book}
      >
        {chapterRef.book}
      </AppText>
      <AppText variant="display" style={styles.number}>
        {chapterRef.chapter}
      </AppText>
      <Svg width={96} height={8}>
        <Path d="M0 4h38M58 4h38" stroke={colors.accent} opacity={0.45} />
        <Path d="m48 0 4 4-4 4-4-4Z" fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingTop: spacing.xl, paddingBottom: spacing.xl },
  book: { fontSize: 14, lineHeight: 20, letterSpacing: 2.6 },
  // Newsreader's glyphs sit high in their line box.
  number: { marginTop: spacing.md, fontSize: 64, lineHeight: 72 },
});
