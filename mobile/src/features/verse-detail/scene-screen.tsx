import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { BackButton } from '../../ui/back-button';
import { getScene, Scene, SCENE_ASPECT_RATIO } from '../../ui/scene';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, SCREEN_PADDING, spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { useBottomPadding } from '../../ui/use-bottom-padding';

const BAR_HEIGHT = MIN_TOUCH_SIZE + spacing.md;
/** From this opacity of the fade, a light sky is dark enough for a light status bar. */
const MIN_DIMMED_OPACITY = 0.4;

interface SceneScreenProps {
  settingIndex: number;
  onBack: () => void;
  /** Icon buttons at the trailing edge of the top bar. */
  actions: ReactNode;
  /** Content on the scene's ground colour, above children. */
  groundContent: ReactNode;
  children: ReactNode;
}

/**
 * The scene fades into its ground colour as it scrolls under a fixed top bar. The bar takes that
 * colour when the fade ends, so no edge ever crosses the scene.
 */
export function SceneScreen({
  settingIndex,
  onBack,
  actions,
  groundContent,
  children,
}: SceneScreenProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const fadeDistance = useWindowDimensions().width / SCENE_ASPECT_RATIO - BAR_HEIGHT;
  const fadeOpacity = useSharedValue(0);
  const [isSceneDimmed, setIsSceneDimmed] = useState(false);
  const { skyColors, groundColor, hasDarkSky } = getScene(settingIndex);
  const skyStyle = { backgroundColor: skyColors[0] };
  const groundStyle = { backgroundColor: groundColor };

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    // Squared, so that a slight scroll keeps the scene's colours.
    fadeOpacity.set(clamp(contentOffset.y / fadeDistance, 0, 1) ** 2);
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: fadeOpacity.get() }));
  const barStyle = useAnimatedStyle(() => ({ opacity: fadeOpacity.get() === 1 ? 1 : 0 }));

  useAnimatedReaction(
    () => fadeOpacity.get() >= MIN_DIMMED_OPACITY,
    (isDimmed, wasDimmed) => {
      if (isDimmed !== wasDimmed) scheduleOnRN(setIsSceneDimmed, isDimmed);
    },
  );

  return (
    <View style={styles.screen}>
      <StatusBar animated style={isSceneDimmed || hasDarkSky ? 'light' : 'dark'} />
      <View style={[styles.backdrop, skyStyle]} />
      <View style={[styles.bar, { paddingTop }]}>
        <Animated.View style={[StyleSheet.absoluteFill, groundStyle, barStyle]} />
        <TopBar leading={<BackButton variant="sceneOnSky" onPress={onBack} />} trailing={actions} />
      </View>
      <Animated.ScrollView onScroll={handleScroll} contentContainerStyle={styles.page}>
        <View style={[skyStyle, { paddingTop }]}>
          <Scene settingIndex={settingIndex} />
          <Animated.View style={[styles.fade, groundStyle, fadeStyle]} />
        </View>
        <View style={[styles.ground, groundStyle]}>{groundContent}</View>
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Overscrolling at the top shows more sky.
  backdrop: { ...StyleSheet.absoluteFill, bottom: '50%' },
  bar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, paddingBottom: spacing.xs },
  page: { flexGrow: 1, backgroundColor: colors.background },
  // Like the scene, it extends 1 pt under the ground to hide the seam.
  fade: { ...StyleSheet.absoluteFill, bottom: -1 },
  ground: {
    paddingTop: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.lg,
  },
}));
