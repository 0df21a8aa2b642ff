import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useRef, type ReactElement } from 'react';
import { useDependencies } from '../state/dependencies-context';
import { updateSettings } from '../state/settings';
import { useDevicePreferences, useSettings } from '../state/use-settings';
import { LinkRow } from '../ui/link-row';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { SwitchRow } from '../ui/switch-row';
import { useNotificationPermission } from './use-notification-permission';
import { useAccountAction } from './use-account-action';

const DENIED_MESSAGE = 'Notifications are off';

export function ReminderSettings(): ReactElement {
  const saveSettings = useAccountAction(updateSettings);
  const { accessibility, externalLinks, pickers } = useDependencies();
  const { reminderEnabled, reminderTime } = useSettings();
  const { pushDevice } = useDevicePreferences();
  const { permission, requestPermission } = useNotificationPermission();
  const isAwaitingPermission = useRef(false);
  const isDenied = permission === 'denied';
  // pushDevice holds the last known permission, so the switch is right on the first frame.
  const isReminderOn = reminderEnabled && pushDevice?.enabled === true;

  useEffect(() => {
    if (permission !== 'granted' || !isAwaitingPermission.current) return;
    isAwaitingPermission.current = false;
    saveSettings({ reminderEnabled: true });
  }, [permission, saveSettings]);

  async function enableReminder(): Promise<void> {
    if (await requestPermission()) saveSettings({ reminderEnabled: true });
    else accessibility.announceMessage(DENIED_MESSAGE);
  }

  function toggleReminder(isEnabled: boolean): void {
    if (isEnabled) void enableReminder();
    else saveSettings({ reminderEnabled: false });
  }

  function openSystemSettings(): void {
    isAwaitingPermission.current = true;
    void externalLinks.openSystemSettings();
  }

  return (
    <ListGroup title="Reminder">
      <SwitchRow
        icon={isDenied ? BellOff : Bell}
        label="Daily reminder"
        description={isDenied ? DENIED_MESSAGE : undefined}
        value={isReminderOn}
        isDisabled={isDenied}
        onChange={toggleReminder}
      />
      {isDenied && (
        <LinkRow icon={Settings} label="Enable in Settings" onPress={openSystemSettings} />
      )}
      {isReminderOn && (
        <ListRow icon={Clock} label="Time">
          <pickers.TimePicker
            accessibilityLabel="Reminder time"
            value={reminderTime}
            onChange={(time) => saveSettings({ reminderTime: time })}
          />
        </ListRow>
      )}
    </ListGroup>
  );
}
