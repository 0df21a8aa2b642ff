import type { DeviceLock } from '../../../src/ports/device-lock';
import { deviceStore } from '../device-store';

const AUTHENTICATION_DURATION_MS = 400;

export const fakeDeviceLock: DeviceLock = {
  getUnlockMethod: () => Promise.resolve(deviceStore.getState().hasScreenLock ? 'faceId' : null),
  authenticateUser() {
    const { isUnlockFailing } = deviceStore.getState();
    return new Promise((resolve) => {
      setTimeout(() => resolve(!isUnlockFailing), AUTHENTICATION_DURATION_MS);
    });
  },
  setAppSwitcherProtection: () => Promise.resolve(),
};
