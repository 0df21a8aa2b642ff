import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CheckInScreen } from '../features/check-in/check-in-screen';
import { HelplinesScreen } from '../features/helplines/helplines-screen';
import { RecommendationsScreen } from '../features/recommendations/recommendations-screen';
import type { StackParams } from '../route-params';
import { TabNavigator } from './tab-navigator';
import { ThemedNavigationContainer } from './themed-navigation-container';
import { useStackOptions } from './use-stack-options';

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="CheckIn"
          component={CheckInScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
        <Stack.Screen name="Recommendations" component={RecommendationsScreen} />
        <Stack.Screen name="Helplines" component={HelplinesScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
