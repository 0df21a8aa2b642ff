import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../ui/theme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { colors, scheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
