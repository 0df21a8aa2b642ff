import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { VerseNoteScreen } from '../features/bible-study/verse-note-screen';
import { BookPickerScreen } from '../features/chapter-reader/book-picker-screen';
import { ChapterReaderScreen } from '../features/chapter-reader/chapter-reader-screen';
import { CheckInScreen } from '../features/check-in/check-in-screen';
import { EntryDetailScreen } from '../features/entry-detail/entry-detail-screen';
import { ExportScreen } from '../features/export/export-screen';
import { GuidedPrayerScreen } from '../features/guided-prayer/guided-prayer-screen';
import { HelplinesScreen } from '../features/helplines/helplines-screen';
import { ImportScreen } from '../features/import/import-screen';
import { CalendarScreen } from '../features/journal/calendar-screen';
import { RecommendationsScreen } from '../features/recommendations/recommendations-screen';
import { CreditsScreen } from '../features/settings/credits-screen';
import { DeleteAccountScreen } from '../features/settings/delete-account-screen';
import { PrivacyScreen } from '../features/settings/privacy-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { ThemeSettingsScreen } from '../features/settings/theme-settings-screen';
import { TranslationSettingsScreen } from '../features/settings/translation-settings-screen';
import { VerseDetailScreen } from '../features/verse-detail/verse-detail-screen';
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
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="Calendar" component={CalendarScreen} />
        <Stack.Screen name="VerseDetail" component={VerseDetailScreen} />
        <Stack.Screen
          name="GuidedPrayer"
          component={GuidedPrayerScreen}
          options={{ presentation: 'fullScreenModal' }}
        />
        <Stack.Screen name="VerseNote" component={VerseNoteScreen} />
        <Stack.Screen name="ChapterReader" component={ChapterReaderScreen} />
        <Stack.Screen name="BookPicker" component={BookPickerScreen} />
        <Stack.Screen name="Helplines" component={HelplinesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="TranslationSettings" component={TranslationSettingsScreen} />
        <Stack.Screen name="ThemeSettings" component={ThemeSettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
