import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../ui/back-button';
import { FADE_DURATION_MS } from '../../ui/reduce-motion';
import { getScene, Scene, SCENE_ASPECT_RATIO } from '../../ui/scene';
import { createStylesHook } from '../../ui/theme';
import { MIN_TOUCH_SIZE, radius, SCREEN_PADDING, spacing } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { useBottomPadding } from '../../ui/use-bottom-padding';

const BAR_HEIGHT = MIN_TOUCH_SIZE + spacing.md;
const GROUND_TOP_RADIUS = 16;
const FADE_TRANSITION: CSSTransitionProperties = {
  transitionProperty: 'opacity',
  transitionDuration: FADE_DURATION_MS,
};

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
 * Content scrolls over a fixed scene and under a fixed top bar. The bar turns opaque when the
 * content reaches it, so the status bar is always on the top of the sky or on the ground colour.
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
  const sceneHeight = useWindowDimensions().width / SCENE_ASPECT_RATIO;
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const { skyColors, groundColor, hasDarkSky } = getScene(settingIndex);
  const groundStyle = { backgroundColor: groundColor };
  return (
    <View style={styles.screen}>
      <StatusBar animated style={isBarOpaque || hasDarkSky ? 'light' : 'dark'} />
      <View style={[styles.backdrop, groundStyle]}>
        <View style={{ paddingTop, backgroundColor: skyColors[0] }}>
          <Scene settingIndex={settingIndex} />
        </View>
      </View>
      <View style={[styles.bar, { paddingTop }]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            groundStyle,
            FADE_TRANSITION,
            { opacity: isBarOpaque ? 1 : 0 },
          ]}
        />
        <TopBar leading={<BackButton variant="sceneOnSky" onPress={onBack} />} trailing={actions} />
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsBarOpaque(nativeEvent.contentOffset.y > sceneHeight - BAR_HEIGHT)
        }
        contentContainerStyle={[styles.scrollContent, { paddingTop: paddingTop + sceneHeight }]}
      >
        <View style={styles.page}>
          <View style={[styles.ground, groundStyle]}>{groundContent}</View>
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Extends below the scene, so that overscrolling at the top shows more ground.
  backdrop: { ...StyleSheet.absoluteFill, bottom: '40%' },
  bar: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, paddingBottom: spacing.xs },
  scrollContent: { flexGrow: 1 },
  page: { flexGrow: 1, marginTop: spacing.sm, backgroundColor: colors.background },
  ground: {
    // The top corners extend above the page, so that the scene shows behind them.
    marginTop: -GROUND_TOP_RADIUS,
    paddingTop: GROUND_TOP_RADIUS,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.lg,
    borderRadius: GROUND_TOP_RADIUS,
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
