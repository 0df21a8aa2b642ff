import type { Settings } from '@faith-journal/domain/users/user';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from '../ui/theme';

interface ThemeProviderProps {
  theme: Settings['theme'];
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[theme === 'system' ? systemScheme : theme]}>
      {children}
    </ThemeContext>
  );
}
