import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { BackButton } from './back-button';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from './tokens';

// The header does not scroll, so its growth would take the content's space.
const MAX_TITLE_FONT_SCALE = 1.1;

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <BackButton onPress={onBack} />}
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.xs,
  },
  // Newsreader's glyphs sit high in their line box.
  title: { flex: 1, paddingTop: spacing.xs },
});
