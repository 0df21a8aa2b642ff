import type { ReactElement } from 'react';
import { TranslationPicker } from '../../components/translation-picker';
import type { OnboardingScreenProps } from '../../route-params';
import { Button } from '../../ui/button';
import { OnboardingStep } from './onboarding-step';

export function TranslationStep({
  navigation,
}: OnboardingScreenProps<'TranslationStep'>): ReactElement {
  const footer = <Button label="Continue" onPress={() => navigation.navigate('ReminderStep')} />;
  return (
    <OnboardingStep stepIndex={0} title="Choose your Bible" footer={footer}>
      <TranslationPicker />
    </OnboardingStep>
  );
}
