import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { createStylesHook } from './theme';
import { spacing } from './tokens';

const VISIBLE_OPACITY = 0.4;

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;

interface ScrollEdgeProps {
  /** Renders a scroll view or list, and passes scrollProps to it. */
  children: (scrollProps: ScrollProps) => ReactNode;
}

/** Draws a hairline where scrolled content is clipped. Scrolling does not render children again. */
export function ScrollEdge({ children }: ScrollEdgeProps): ReactElement {
  const styles = useStyles();
  const isScrolled = useSharedValue(false);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: isScrolled.get() ? VISIBLE_OPACITY : 0,
  }));
  return (
    <>
      <Animated.View style={[styles.hairline, opacityStyle]} />
      {children({
        onScroll: ({ nativeEvent }) => isScrolled.set(nativeEvent.contentOffset.y > spacing.xs),
        scrollEventThrottle: 16,
      })}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hairline: {
    height: StyleSheet.hairlineWidth,
    marginTop: spacing.xs,
    backgroundColor: colors.outline,
  },
}));
