import { useEffect, type ReactElement } from 'react';
import { SnackbarProvider } from '../components/snackbar-provider';
import { ThemeProvider } from '../components/theme-provider';
import { useDependencies } from '../state/dependencies-context';
import { useSettings } from '../state/use-settings';
import { OnboardingNavigator } from './onboarding-navigator';
import { StackNavigator } from './stack-navigator';

export function AccountRouter(): ReactElement {
  const { nativeAppearance } = useDependencies();
  const { theme, onboarded } = useSettings();

  useEffect(() => {
    nativeAppearance.setTheme(theme);
    return () => nativeAppearance.setTheme('system');
  }, [nativeAppearance, theme]);

  return (
    <ThemeProvider theme={theme}>
      <SnackbarProvider>
        {onboarded ? <StackNavigator /> : <OnboardingNavigator />}
      </SnackbarProvider>
    </ThemeProvider>
  );
}
