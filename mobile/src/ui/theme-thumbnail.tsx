import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createStylesHook, THEMES, type ColorScheme } from './theme';
import { radius } from './tokens';

const SIZE = 52;

/** A miniature screen, divided into one vertical slice per scheme. */
export function ThemeThumbnail({ schemes }: { schemes: readonly ColorScheme[] }): ReactElement {
  const styles = useStyles();
  const sliceWidth = SIZE / schemes.length;
  return (
    <View aria-hidden style={styles.thumbnail}>
      {schemes.map((scheme, index) => {
        const { colors } = THEMES[scheme];
        return (
          <Svg
            key={scheme}
            width={sliceWidth}
            height={SIZE}
            viewBox={`${index * sliceWidth} 0 ${sliceWidth} ${SIZE}`}
          >
            <Rect width={SIZE} height={SIZE} fill={colors.backgroundTop} />
            <Rect x={8} y={9} width={24} height={4} rx={2} fill={colors.text} />
            <Rect x={8} y={18} width={36} height={15} rx={5} fill={colors.background} />
            <Rect x={8} y={37} width={36} height={7} rx={3.5} fill={colors.primary} />
          </Svg>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
}));
