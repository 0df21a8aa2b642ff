import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from './theme';
import { radius, spacing } from './tokens';

interface CardProps extends ViewProps {
  tone?: 'surface' | 'accent' | 'primary';
}

export function Card({ tone = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles[tone], style]} {...viewProps} />;
}

const useStyles = createStylesHook(({ colors, scheme }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card },
  surface: {
    backgroundColor: colors.surface,
    // The dark gradient passes through the surface colour, so a dark card needs an outline.
    boxShadow:
      scheme === 'light' ? `0 4px 16px ${colors.shadow}` : `inset 0 0 0 1px ${colors.surfaceMuted}`,
  },
  accent: { backgroundColor: colors.accentSoft },
  primary: { backgroundColor: colors.primarySoft },
}));
