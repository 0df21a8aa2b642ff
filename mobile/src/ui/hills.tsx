import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { MoodPalette } from './mood-palette';

interface HillsProps {
  palette: MoodPalette;
  height: number | '100%';
}

/** Three ridges at the parent's width. The nearest one has the palette's groundColor. */
export function Hills({ palette, height }: HillsProps): ReactElement {
  const [farColor, middleColor] = palette.hillColors;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox="0 458 390 112"
      preserveAspectRatio="none"
    >
      <Path d="M0 486q80-44 190-4t200-22V844H0Z" fill={farColor} />
      <Path d="M0 512q110 30 210 0t180 8V844H0Z" fill={middleColor} />
      <Path d="M0 566q120-32 230-8t160-6V844H0Z" fill={palette.groundColor} />
    </Svg>
  );
}
