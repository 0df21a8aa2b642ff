import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { HILLS_HEIGHT } from './hills';
import { sceneColors } from './tokens';

const SIZE_TO_WINDOW_HEIGHT_RATIO = 0.36;
const CENTER_ELEVATION = HILLS_HEIGHT - 14;

/** A sun half behind the hills, for LandscapeScreen's horizonContent. */
export function RisingSun(): ReactElement {
  const size = useWindowDimensions().height * SIZE_TO_WINDOW_HEIGHT_RATIO;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="-150 -150 300 300"
      style={{ marginBottom: CENTER_ELEVATION - size / 2 }}
    >
      <Circle r={150} fill={sceneColors.sun} opacity={0.12} />
      <Circle r={112} fill={sceneColors.sun} opacity={0.22} />
      <Circle r={76} fill={sceneColors.sun} />
    </Svg>
  );
}
