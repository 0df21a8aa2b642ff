import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { VerseText } from '../state/use-verse-text';
import { AppPressable } from '../ui/app-pressable';
import { AppText } from '../ui/app-text';
import { createStylesHook } from '../ui/theme';
import { MIN_TOUCH_SIZE, radius, sceneColors, spacing } from '../ui/tokens';
import { useOpenUrl } from './use-open-url';

// Crossway's terms require this link wherever ESV text shows.
const ESV_URL = 'https://www.esv.org';

interface TranslationLabelProps {
  verseText: VerseText;
  isOnScene?: boolean;
}

/** Credits the translation. It can be a link, so it must not be inside another control. */
export function TranslationLabel({
  verseText,
  isOnScene = false,
}: TranslationLabelProps): ReactElement | null {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const color = isOnScene ? 'sceneTextMuted' : 'textMuted';

  if (verseText.isLoading) return null;
  if (verseText.isFallback) {
    return (
      <View style={[styles.badge, isOnScene && styles.sceneBadge]}>
        <AppText variant="caption" color={color}>
          Shown in KJV
        </AppText>
      </View>
    );
  }
  if (verseText.translation === 'ESV') {
    return (
      <AppPressable
        role="link"
        aria-label="ESV, opens esv.org"
        onPress={() => openUrl(ESV_URL)}
        style={styles.link}
      >
        <AppText variant="caption" color={color} style={styles.linkText}>
          ESV
        </AppText>
      </AppPressable>
    );
  }
  return (
    <AppText variant="caption" color={color}>
      {verseText.translation}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  sceneBadge: { backgroundColor: sceneColors.controlLight },
  // The negative margin keeps the touch area from enlarging the row.
  link: { minWidth: MIN_TOUCH_SIZE, marginVertical: -13, paddingVertical: 13 },
  linkText: { textDecorationLine: 'underline' },
}));
