import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Hills } from './hills';
import { getMoodPalette } from './mood-palette';
import { Sky } from './sky';
import { Stars } from './stars';
import { SCREEN_PADDING, spacing } from './tokens';
import { useBottomPadding } from './use-bottom-padding';
import { useHillsHeight } from './use-hills-height';

interface LandscapeScreenProps {
  /** Selects the colours. White text is readable on the skies of moods 1 to 5. */
  mood: number;
  /** Faint stars across the sky. Behind running text they would read as punctuation. */
  hasStars?: boolean;
  skyContent: ReactNode;
  /** Drawn at the bottom centre of the sky, behind the hills. */
  horizonContent?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  /** Content on the ground. */
  children: ReactNode;
}

/** A full-screen sky above hills. The sky takes the spare height; all but footer scrolls. */
export function LandscapeScreen({
  mood,
  hasStars = false,
  skyContent,
  horizonContent,
  footer,
  scrollViewRef,
  children,
}: LandscapeScreenProps): ReactElement {
  const palette = getMoodPalette(mood);
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const hillsHeight = useHillsHeight();
  const backgroundColor = palette.groundColor;
  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <ScrollView ref={scrollViewRef} bounces={false} contentContainerStyle={styles.content}>
        <StatusBar style="light" />
        <View style={[styles.sky, { paddingTop: insets.top, paddingBottom: hillsHeight }]}>
          <Sky palette={palette} />
          {hasStars && <Stars opacity={0.4} />}
          <View style={styles.horizon}>{horizonContent}</View>
          <View style={styles.horizon}>
            <Hills palette={palette} height={hillsHeight} />
          </View>
          {skyContent}
        </View>
        <View style={[styles.ground, { backgroundColor }, !footer && { paddingBottom }]}>
          {children}
        </View>
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sky: { flexGrow: 1, overflow: 'hidden' },
  horizon: { position: 'absolute', right: 0, bottom: 0, left: 0, alignItems: 'center' },
  // The negative margin hides the seam below the hills.
  ground: { gap: spacing.lg, marginTop: -1, paddingHorizontal: SCREEN_PADDING },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.lg },
});
