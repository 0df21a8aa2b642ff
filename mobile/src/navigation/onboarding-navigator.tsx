import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ReminderStep } from '../features/onboarding/reminder-step';
import { ThemeStep } from '../features/onboarding/theme-step';
import { TranslationStep } from '../features/onboarding/translation-step';
import type { OnboardingParams } from '../route-params';
import { ThemedNavigationContainer } from './themed-navigation-container';
import { useStackOptions } from './use-stack-options';

const Stack = createNativeStackNavigator<OnboardingParams>();

export function OnboardingNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="TranslationStep" component={TranslationStep} />
        <Stack.Screen name="ReminderStep" component={ReminderStep} />
        <Stack.Screen name="ThemeStep" component={ThemeStep} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
