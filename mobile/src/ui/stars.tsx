import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sceneColors } from './tokens';

const STAR_COUNT = 44;

// Quadratic residues give a fixed, irregular distribution.
const STARS = Array.from({ length: STAR_COUNT }, (_, index) => ({
  cx: `${((index * index * 7 + index * 31 + 5) % 97) + 1}%`,
  cy: `${((index * index * 13 + index * 17 + 3) % 79) + 1}%`,
  r: 0.6 + (index % 3) * 0.35,
  opacity: 0.3 + (index % 5) * 0.1,
}));

/** Fills its parent with stars. */
export function Stars({ opacity = 1 }: { opacity?: number }): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {STARS.map((star, index) => (
        <Circle key={index} fill={sceneColors.text} {...star} opacity={star.opacity * opacity} />
      ))}
    </Svg>
  );
}
