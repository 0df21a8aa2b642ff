import type { ReactElement } from 'react';
import { ThemePicker } from '../../components/theme-picker';
import { useAccountAction } from '../../components/use-account-action';
import type { OnboardingScreenProps } from '../../route-params';
import { updateSettings } from '../../state/settings';
import { Button } from '../../ui/button';
import { OnboardingStep } from './onboarding-step';

export function ThemeStep({ navigation }: OnboardingScreenProps<'ThemeStep'>): ReactElement {
  const saveSettings = useAccountAction(updateSettings);
  const footer = <Button label="Begin" onPress={() => saveSettings({ onboarded: true })} />;
  return (
    <OnboardingStep
      stepIndex={2}
      title="Choose your theme"
      onBack={() => navigation.goBack()}
      footer={footer}
    >
      <ThemePicker />
    </OnboardingStep>
  );
}
