import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { BibleStudyScreen } from '../features/bible-study/bible-study-screen';
import { HomeScreen } from '../features/home/home-screen';
import { InsightsScreen } from '../features/insights/insights-screen';
import { JournalScreen } from '../features/journal/journal-screen';
import type { TabParams } from '../route-params';
import { FADE_DURATION_MS, useReduceMotion } from '../ui/reduce-motion';
import { TabBar } from './tab-bar';
import { useReminderNavigation } from './use-reminder-navigation';

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color, size }) => <Icon color={color} size={size} strokeWidth={1.8} />,
  };
}

export function TabNavigator(): ReactElement {
  const isReduceMotionEnabled = useReduceMotion();
  useReminderNavigation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        animation: isReduceMotionEnabled ? 'fade' : 'shift',
        transitionSpec: { animation: 'timing', config: { duration: FADE_DURATION_MS } },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions('Home', Sunrise)} />
      <Tab.Screen
        name="Journal"
        component={JournalScreen}
        options={createTabOptions('Journal', NotebookPen)}
      />
      <Tab.Screen
        name="BibleStudy"
        component={BibleStudyScreen}
        options={createTabOptions('Bible Study', BookOpen)}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={createTabOptions('Insights', ChartLine)}
      />
    </Tab.Navigator>
  );
}
