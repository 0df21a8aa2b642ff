import { usePreventRemove } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Feather from 'lucide-react-native/icons/feather';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AiConsentSheet } from '../../components/ai-consent-sheet';
import { AppLockRow } from '../../components/app-lock-row';
import { ReminderSettings } from '../../components/reminder-settings';
import { THEME_OPTIONS } from '../../components/theme-picker';
import { useAccountAction } from '../../components/use-account-action';
import type { StackScreenProps } from '../../route-params';
import { updateSettings } from '../../state/settings';
import { useSettings } from '../../state/use-settings';
import { LinkRow } from '../../ui/link-row';
import { ListGroup } from '../../ui/list-group';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { SwitchRow } from '../../ui/switch-row';
import { SignOutRow } from './sign-out-row';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const saveSettings = useAccountAction(updateSettings);
  const { translation, theme, aiConsent } = useSettings();
  const [isConsentSheetOpen, setIsConsentSheetOpen] = useState(false);
  // Android's back button closes the sheet without an answer.
  usePreventRemove(isConsentSheetOpen, () => setIsConsentSheetOpen(false));

  function saveConsent(answer: 'granted' | 'declined'): void {
    saveSettings({ aiConsent: answer });
    setIsConsentSheetOpen(false);
  }

  function toggleConsent(isEnabled: boolean): void {
    if (isEnabled) setIsConsentSheetOpen(true);
    else saveConsent('declined');
  }

  return (
    <>
      <View aria-hidden={isConsentSheetOpen} collapsable={false} style={styles.container}>
        <ScrollScreen header={<ScreenHeader title="Settings" onBack={() => navigation.goBack()} />}>
          <ListGroup title="Reading">
            <LinkRow
              icon={BookOpen}
              label="Translation"
              value={translation}
              onPress={() => navigation.navigate('TranslationSettings')}
            />
            <LinkRow
              icon={SunMoon}
              label="Theme"
              value={THEME_OPTIONS[theme].title}
              onPress={() => navigation.navigate('ThemeSettings')}
            />
          </ListGroup>
          <ReminderSettings />
          <ListGroup title="Privacy">
            <AppLockRow />
            <SwitchRow
              icon={Sparkles}
              label="Verses chosen by AI"
              value={aiConsent === 'granted'}
              onChange={toggleConsent}
            />
            <LinkRow
              icon={ShieldCheck}
              label="What is stored and sent"
              onPress={() => navigation.navigate('Privacy')}
            />
          </ListGroup>
          <ListGroup title="Your journal">
            <LinkRow
              icon={Upload}
              label="Export journal"
              onPress={() => navigation.navigate('Export')}
            />
            <LinkRow
              icon={Download}
              label="Import entries"
              onPress={() => navigation.navigate('Import')}
            />
          </ListGroup>
          <ListGroup title="More">
            <LinkRow
              icon={HeartHandshake}
              label="Helplines"
              onPress={() => navigation.navigate('Helplines')}
            />
            <LinkRow
              icon={Feather}
              label="Credits"
              onPress={() => navigation.navigate('Credits')}
            />
          </ListGroup>
          <ListGroup title="Account">
            <SignOutRow />
            <LinkRow
              icon={Trash}
              label="Delete account"
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListGroup>
        </ScrollScreen>
      </View>
      {isConsentSheetOpen && <AiConsentSheet onAnswer={saveConsent} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
