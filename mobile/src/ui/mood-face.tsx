import { MIN_MOOD } from '@faith-journal/domain/entries/mood';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import faces from './data/faces.json';
import { getMoodPalette } from './mood-palette';
import { faceColor } from './tokens';

const LARGE_FACE_SIZE = 80;

/** Decorative: the control or text beside it states the mood. */
export function MoodFace({ mood, size }: { mood: number; size: number }): ReactElement {
  const face = faces[Math.round(mood) - MIN_MOOD];
  if (!face) throw new Error(`mood must be from 1 to 10, received ${mood}`);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={getMoodPalette(mood).color} />
      <G
        stroke={faceColor}
        strokeWidth={size > LARGE_FACE_SIZE ? 3.2 : 4.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={face.eyesPath} fill="none" />
        <Path d={face.mouthPath} fill={face.isMouthFilled ? faceColor : 'none'} />
      </G>
    </Svg>
  );
}
