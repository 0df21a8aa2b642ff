import type { ReactElement } from 'react';
import { ThemePicker } from '../../components/theme-picker';
import type { OnboardingScreenProps } from '../../route-params';
import { useAccount } from '../../state/account-context';
import { updateSettings } from '../../state/settings';
import { Button } from '../../ui/button';
import { OnboardingStep } from './onboarding-step';

export function ThemeStep({ navigation }: OnboardingScreenProps<'ThemeStep'>): ReactElement {
  const account = useAccount();
  const footer = (
    <Button label="Begin" onPress={() => updateSettings(account, { onboarded: true })} />
  );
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
