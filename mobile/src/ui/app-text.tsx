import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme, type ColorName } from './theme';
import { sceneColors, typography } from './tokens';
import { useFittingFontScale } from './use-fitting-font-scale';

export type TextVariant = keyof typeof styles;

/** Like Dynamic Type: running text grows to about 53 pt, headings and labels by less. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.45,
  title: 1.9,
  scripture: 2.65,
  reading: 2.8,
  body: 3.3,
  label: 2.2,
  smallLabel: 2.2,
  caption: 2.5,
  overline: 2.2,
};

const SCENE_TEXT_COLORS = {
  sceneText: sceneColors.text,
  sceneTextMuted: sceneColors.textMuted,
  sceneAccent: sceneColors.accent,
};

type TextColor = ColorName | keyof typeof SCENE_TEXT_COLORS;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = { ...useTheme().colors, ...SCENE_TEXT_COLORS };
  const fontSize = StyleSheet.flatten([style]).fontSize ?? styles[variant].fontSize;
  const fittingFontScale = useFittingFontScale(fontSize);
  return (
    <Text
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, fittingFontScale)}
      style={[
        styles[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  smallLabel: { ...typography.caption, fontFamily: typography.label.fontFamily },
  overline: { ...typography.overline, textTransform: 'uppercase' },
});
