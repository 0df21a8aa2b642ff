import { useEffect, type ReactElement } from 'react';
import { SnackbarProvider } from '../components/snackbar-provider';
import { ThemeProvider } from '../components/theme-provider';
import { AppLockProvider } from '../features/app-lock/app-lock-provider';
import { useAccount } from '../state/account-context';
import { useDependencies } from '../state/dependencies-context';
import { startReminders } from '../state/start-reminders';
import { useSettings } from '../state/use-settings';
import { OnboardingNavigator } from './onboarding-navigator';
import { StackNavigator } from './stack-navigator';

export function AccountRouter(): ReactElement {
  const account = useAccount();
  const { nativeAppearance, notificationScheduler } = useDependencies();
  const { theme, onboarded } = useSettings();

  useEffect(() => {
    nativeAppearance.setTheme(theme);
    return () => nativeAppearance.setTheme('system');
  }, [nativeAppearance, theme]);

  useEffect(() => startReminders(account, notificationScheduler), [account, notificationScheduler]);

  return (
    <ThemeProvider theme={theme}>
      <AppLockProvider>
        <SnackbarProvider>
          {onboarded ? <StackNavigator /> : <OnboardingNavigator />}
        </SnackbarProvider>
      </AppLockProvider>
    </ThemeProvider>
  );
}
