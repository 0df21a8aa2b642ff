import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import tokens from './data/tokens.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof tokens.colors.light;

export interface Theme {
  scheme: ColorScheme;
  colors: typeof tokens.colors.light;
  tagColors: typeof tokens.tagColors.light;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: tokens.colors.light, tagColors: tokens.tagColors.light },
  dark: { scheme: 'dark', colors: tokens.colors.dark, tagColors: tokens.tagColors.dark },
};

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeContext provider');
  return theme;
}

/** Builds one StyleSheet per theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
