import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useDependencies } from '../../state/dependencies-context';
import { AppText } from '../../ui/app-text';
import { useReduceMotion } from '../../ui/reduce-motion';
import { createStylesHook, useTheme } from '../../ui/theme';
import { radius, SCREEN_PADDING, spacing } from '../../ui/tokens';

const LABEL_WIDTH = 88;
const INDICATOR_GAP = 10;
/** A release unsaves once the whole label shows. */
const MIN_SWIPE_DISTANCE = LABEL_WIDTH + INDICATOR_GAP;
/** Ends the spring when its movement is no longer visible. */
const SPRING_ENERGY_THRESHOLD = 1e-4;

function UnsaveIndicator({ offsetX }: { offsetX: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: Math.max(0, -offsetX.get() - INDICATOR_GAP),
  }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.indicator, widthStyle]}>
        <BookmarkX size={21} strokeWidth={1.9} color={colors.onDanger} />
        <AppText
          variant="smallLabel"
          color="onDanger"
          isCentered
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          Unsave
        </AppText>
      </Animated.View>
    </View>
  );
}

interface SwipeToUnsaveProps {
  onUnsave: () => void;
  children: ReactNode;
}

/** Calls onUnsave after children are swiped off the left edge of the screen. */
export function SwipeToUnsave({ onUnsave, children }: SwipeToUnsaveProps): ReactElement {
  const { haptics } = useDependencies();
  const styles = useStyles();
  const reduceMotion = useReduceMotion() ? ReduceMotion.Always : ReduceMotion.Never;
  // The list recycles this component for another verse. A new key gives that verse a closed row.
  const [swipeCount, setSwipeCount] = useState(0);

  function handleSwipe(): void {
    haptics.playSelection();
    onUnsave();
    setSwipeCount((count) => count + 1);
  }

  return (
    <Swipeable
      key={swipeCount}
      rightThreshold={MIN_SWIPE_DISTANCE}
      animationOptions={{ reduceMotion, energyThreshold: SPRING_ENERGY_THRESHOLD }}
      renderRightActions={(_progress, offsetX) => <UnsaveIndicator offsetX={offsetX} />}
      onSwipeableOpen={handleSwipe}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The default would clip the card's shadow.
  container: { overflow: 'visible' },
  content: { paddingHorizontal: SCREEN_PADDING },
  track: { flex: 1, alignItems: 'flex-end', paddingHorizontal: SCREEN_PADDING },
  indicator: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
  label: { width: LABEL_WIDTH },
}));
