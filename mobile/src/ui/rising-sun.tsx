import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sceneColors } from './tokens';
import { useHillsHeight } from './use-hills-height';
import { useSmallWindow } from './use-small-window';

const SIZE_TO_WINDOW_HEIGHT_RATIO = 0.36;
/** Keeps the halo below the heading, whose contrast it would lower. */
const SMALL_WINDOW_SIZE_RATIO = 0.28;
const ELEVATION_TO_HILLS_HEIGHT_RATIO = 0.875;

/** A sun half behind the hills, for LandscapeScreen's horizonContent. */
export function RisingSun(): ReactElement {
  const sizeRatio = useSmallWindow() ? SMALL_WINDOW_SIZE_RATIO : SIZE_TO_WINDOW_HEIGHT_RATIO;
  const size = useWindowDimensions().height * sizeRatio;
  const centerElevation = useHillsHeight() * ELEVATION_TO_HILLS_HEIGHT_RATIO;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-150 -150 300 300"
      style={{ marginBottom: centerElevation - size / 2 }}
    >
      <Circle r={150} fill={sceneColors.sun} opacity={0.12} />
      <Circle r={112} fill={sceneColors.sun} opacity={0.22} />
      <Circle r={76} fill={sceneColors.sun} />
    </Svg>
  );
}
