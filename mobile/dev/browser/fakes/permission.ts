import type { PermissionStatus } from '../../../src/ports/permission';
import { deviceStore, updateDeviceState } from '../device-store';
import { fakeDialogs } from './dialogs';

interface Permission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** As on a phone, a request shows the prompt only while the status is undetermined. */
export function createFakePermission(
  stateKey: 'notificationPermission' | 'microphonePermission',
  prompt: { title: string; message: string },
): Permission {
  const getStatus = (): PermissionStatus => deviceStore.getState()[stateKey];
  return {
    getPermission: () => Promise.resolve(getStatus()),
    async requestPermission() {
      if (getStatus() === 'undetermined') {
        const isGranted = await fakeDialogs.requestConfirmation({
          ...prompt,
          confirmLabel: 'Allow',
          cancelLabel: "Don't Allow",
          isDestructive: false,
        });
        updateDeviceState({ [stateKey]: isGranted ? 'granted' : 'denied' });
      }
      return getStatus();
    },
  };
}
