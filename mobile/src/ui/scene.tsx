import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import scenes from './data/scenes.json';
import { sceneColors } from './tokens';

const SCENE_WIDTH = 360;
const SCENE_HEIGHT = 168;
export const SCENE_ASPECT_RATIO = SCENE_WIDTH / SCENE_HEIGHT;
const SKY_HEIGHT = 160;
const SKY_STOP_OFFSETS = [0, 0.42, 0.68];
const SUN_CIRCLES = [
  { scale: 2.4, opacity: 0.12 },
  { scale: 1.6, opacity: 0.22 },
  { scale: 1, opacity: 1 },
];

export function getScene(settingIndex: number): (typeof scenes)[number] {
  const scene = scenes[settingIndex];
  if (!scene) throw new Error(`settingIndex must be from 0 to 14, received ${settingIndex}`);
  return scene;
}

export function getSceneIndex(sceneKey: string): number {
  return scenes.findIndex((scene) => scene.key === sceneKey);
}

interface SceneProps {
  settingIndex: number;
  /** Replaces the default size, which is the parent's width. Another aspect ratio crops. */
  style?: StyleProp<ViewStyle>;
}

/** The illustration of a story setting. Its parent continues it with the scene's groundColor. */
export function Scene({ settingIndex, style = styles.fullWidth }: SceneProps): ReactElement {
  const { skyColors, sun, layers } = getScene(settingIndex);
  const gradientId = useId();
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {skyColors.map((color, index) => (
              <Stop key={index} offset={SKY_STOP_OFFSETS[index]} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={SCENE_WIDTH} height={SKY_HEIGHT} fill={`url(#${gradientId})`} />
        {SUN_CIRCLES.map(({ scale, opacity }) => (
          <Circle
            key={scale}
            cx={sun.x}
            cy={sun.y}
            r={sun.radius * scale}
            fill={sceneColors.sun}
            opacity={opacity}
          />
        ))}
        {layers.map(({ path, fill, opacity }, index) => (
          <Path key={index} d={path} fill={fill} opacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin hides the seam between the illustration and the ground below it.
  fullWidth: { width: '100%', aspectRatio: SCENE_ASPECT_RATIO, marginBottom: -1 },
});
