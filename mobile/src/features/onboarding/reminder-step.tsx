import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountAction } from '../../components/use-account-action';
import type { OnboardingScreenProps } from '../../route-params';
import { useDependencies } from '../../state/dependencies-context';
import { updateSettings } from '../../state/settings';
import { useSettings } from '../../state/use-settings';
import { AppText, MAX_FONT_SCALES } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { SceneBanner } from '../../ui/scene-banner';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/tokens';
import { OnboardingStep } from './onboarding-step';

const PRESET_TIMES = [
  { label: 'Morning', value: '07:30' },
  { label: 'Midday', value: '12:30' },
  { label: 'Evening', value: '20:00' },
];

function chooseSceneKey(reminderTime: string): string {
  if (reminderTime < '11:00') return 'mountainVillage';
  return reminderTime < '17:00' ? 'islandChapel' : 'lighthouseCoast';
}

export function ReminderStep({ navigation }: OnboardingScreenProps<'ReminderStep'>): ReactElement {
  const saveSettings = useAccountAction(updateSettings);
  const { notificationScheduler, pickers } = useDependencies();
  const [reminderTime, setReminderTime] = useState(useSettings().reminderTime);

  function completeStep(reminderEnabled: boolean): void {
    saveSettings({ reminderEnabled, reminderTime });
    navigation.navigate('ThemeStep');
  }

  function enableReminder(): void {
    notificationScheduler.requestPermission().then(
      (permission) => completeStep(permission === 'granted'),
      () => completeStep(false),
    );
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        variant="soft"
        label="Skip"
        onPress={() => completeStep(false)}
        style={styles.button}
      />
      <Button label="Remind me" onPress={enableReminder} style={styles.button} />
    </View>
  );
  return (
    <OnboardingStep
      stepIndex={1}
      title="Set aside a moment"
      onBack={() => navigation.goBack()}
      footer={footer}
    >
      <SceneBanner sceneKey={chooseSceneKey(reminderTime)} />
      <SegmentedControl
        label="Time of day"
        options={PRESET_TIMES}
        value={reminderTime}
        onChange={setReminderTime}
      />
      <ListGroup>
        <ListRow icon={Clock} label="Time">
          <pickers.TimePicker
            accessibilityLabel="Reminder time"
            value={reminderTime}
            onChange={setReminderTime}
          />
        </ListRow>
      </ListGroup>
      <AppText color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALES.label}>
        One gentle reminder a day, and none once you have checked in.
      </AppText>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
