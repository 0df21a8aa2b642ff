import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useNotificationPermission } from '../../components/use-notification-permission';
import { useAccountAction } from '../../components/use-account-action';
import { updateDevicePreferences } from '../../state/device-preferences';
import { useDevicePreferences, useSettings } from '../../state/use-settings';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Requests the permission on a new phone, which receives reminderEnabled but skips Onboarding. */
export function ReminderNotice(): ReactElement | null {
  const savePreferences = useAccountAction(updateDevicePreferences);
  const { reminderEnabled } = useSettings();
  const { isReminderNoticeDismissed } = useDevicePreferences();
  const { permission, requestPermission } = useNotificationPermission();

  function dismissNotice(): void {
    savePreferences({ isReminderNoticeDismissed: true });
  }

  if (!reminderEnabled || permission !== 'undetermined' || isReminderNoticeDismissed) return null;
  return (
    <Notice icon={BellOff} message="Your daily reminder isn’t on for this phone yet.">
      <Button
        isCompact
        variant="surface"
        label="Remind me"
        onPress={() => void requestPermission().then(dismissNotice)}
      />
      <Button isCompact variant="plain" label="Skip" onPress={dismissNotice} />
    </Notice>
  );
}
