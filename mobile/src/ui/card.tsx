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

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card },
  surface: { backgroundColor: colors.surface, boxShadow: `0 4px 16px ${colors.shadow}` },
  accent: { backgroundColor: colors.accentSoft },
  primary: { backgroundColor: colors.primarySoft },
}));
