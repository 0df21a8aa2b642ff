import type { PermissionStatus } from '../ports/permission';
import { useAccount } from '../state/account-context';
import { useDependencies } from '../state/dependencies-context';
import { reportPushDevice } from '../state/device-preferences';
import { useSystemSetting } from '../state/use-system-setting';

interface NotificationPermission {
  /** Undefined until the first read resolves. */
  permission: PermissionStatus | undefined;
  /** Resolves true when granted. Recording the answer schedules the reminders, if enabled. */
  requestPermission: () => Promise<boolean>;
}

export function useNotificationPermission(): NotificationPermission {
  const account = useAccount();
  const { notificationScheduler } = useDependencies();
  const [permission, setPermission] = useSystemSetting(() => notificationScheduler.getPermission());

  async function requestPermission(): Promise<boolean> {
    const status = await notificationScheduler.requestPermission();
    setPermission(status);
    reportPushDevice(account, status === 'granted');
    return status === 'granted';
  }

  return { permission, requestPermission };
}
