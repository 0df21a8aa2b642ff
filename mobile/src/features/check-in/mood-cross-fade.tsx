import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { MOOD_PALETTES, type MoodPalette } from '../../ui/mood-palette';

interface LayerProps {
  mood: number;
  animatedMood: DerivedValue<number>;
  children: ReactNode;
}

function Layer({ mood, animatedMood, children }: LayerProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => {
    const distance = animatedMood.get() - mood;
    // The layer below animatedMood is opaque, the one above fades in, and the rest are not drawn.
    return { opacity: Math.abs(distance) < 1 ? Math.min(1 + distance, 1) : 0 };
  });
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

interface MoodCrossFadeProps {
  /** From 1 to 10, and fractional between two moods. */
  animatedMood: DerivedValue<number>;
  /** Returns an opaque drawing whose outline is the same for every mood. */
  renderLayer: (palette: MoodPalette) => ReactNode;
}

/** Fills its parent with a blend of the two moods nearest to animatedMood, on the UI thread. */
export const MoodCrossFade = memo(function MoodCrossFade({
  animatedMood,
  renderLayer,
}: MoodCrossFadeProps): ReactElement[] {
  return MOOD_PALETTES.map((palette) => (
    <Layer key={palette.value} mood={palette.value} animatedMood={animatedMood}>
      {renderLayer(palette)}
    </Layer>
  ));
});
