import { Platform } from 'react-native';
import { createAppLock } from '../../src/features/app-lock/app-lock';
import { trackSystemPrompts } from '../../src/features/app-lock/track-system-prompts';
import { updateDevicePreferences } from '../../src/state/device-preferences';
import { flushPromises } from '../adapters/flush-promises';
import { createFakeDevicePorts } from '../fakes/device-ports';
import { createTestDevice } from '../state/test-device';

const PROMPT_STATE = Platform.OS === 'android' ? 'background' : 'inactive';

function createEnabledLock() {
  const { account, appLifecycle, clock } = createTestDevice();
  const ports = { ...createFakeDevicePorts(), appLifecycle, clock };
  updateDevicePreferences(account, { isAppLockEnabled: true });
  const promptTracker = trackSystemPrompts(ports);
  const appLock = createAppLock(account, promptTracker);
  return {
    ...ports,
    trackedPorts: promptTracker.dependencies,
    getState: appLock.store.getState,
    async startLock() {
      appLock.startLock();
      await flushPromises();
    },
    async setLifecycleStates(...states) {
      for (const state of states) {
        appLifecycle.setState(state);
        await flushPromises();
      }
    },
  };
}

/** Any later authentication fails. */
async function createUnlockedLock() {
  const lock = createEnabledLock();
  await lock.startLock();
  lock.deviceLock.authenticateUser.mockResolvedValue(false);
  return lock;
}

/** Returns a function that resolves the next call of port[methodName]. */
function deferNextCall(port, methodName) {
  let resolveCall;
  const result = new Promise((resolve) => (resolveCall = resolve));
  jest.spyOn(port, methodName).mockReturnValueOnce(result);
  return resolveCall;
}

it('is locked before any effect runs', () => {
  expect(createEnabledLock().getState().status).toBe('locked');
});

it('only covers while inactive', async () => {
  const lock = await createUnlockedLock();

  await lock.setLifecycleStates('inactive');

  expect(lock.getState()).toEqual({ status: 'unlocked', isCovered: true });
});

it('locks in the background', async () => {
  const lock = await createUnlockedLock();

  await lock.setLifecycleStates('background');

  expect(lock.getState().status).toBe('locked');
});

it('does not prompt again after a failed prompt closes', async () => {
  const lock = createEnabledLock();
  const answerPrompt = deferNextCall(lock.deviceLock, 'authenticateUser');
  await lock.startLock();
  await lock.setLifecycleStates(PROMPT_STATE);
  answerPrompt(false);
  await flushPromises();

  await lock.setLifecycleStates('active');

  expect(lock.deviceLock.authenticateUser).toHaveBeenCalledTimes(1);
});

it('stays locked when authentication throws', async () => {
  const lock = createEnabledLock();
  lock.deviceLock.authenticateUser.mockRejectedValue(new Error('no current activity'));

  await lock.startLock();

  expect(lock.getState().status).toBe('failed');
});

it('unlocks without a prompt after the screen lock is removed', async () => {
  const lock = await createUnlockedLock();
  lock.deviceLock.getUnlockMethod.mockResolvedValue(null);

  await lock.setLifecycleStates('background', 'active');

  expect(lock.getState().status).toBe('unlocked');
});

it.each([
  ['deviceLock', 'authenticateUser'],
  ['notificationScheduler', 'requestPermission'],
  ['speechRecognizer', 'requestPermission'],
  ['fileTransfer', 'pickFile'],
  ['fileTransfer', 'shareJson'],
  ['fileTransfer', 'sharePdf'],
  ['fileTransfer', 'shareViewImage'],
])('stays unlocked during %s.%s', async (portName, methodName) => {
  const lock = await createUnlockedLock();
  deferNextCall(lock[portName], methodName);
  void lock.trackedPorts[portName][methodName]();

  await lock.setLifecycleStates(PROMPT_STATE, 'active');

  expect(lock.getState().status).toBe('unlocked');
});

it('locks when the user leaves the app from a file picker', async () => {
  const lock = await createUnlockedLock();
  deferNextCall(lock.fileTransfer, 'pickFile');
  void lock.trackedPorts.fileTransfer.pickFile();
  await lock.setLifecycleStates('background');
  // Only the duration distinguishes this from the picker itself on Android.
  lock.clock.advanceTime(Platform.select({ android: 61_000, ios: 0 }));

  await lock.setLifecycleStates('active');

  expect(lock.getState().status).toBe('failed');
});
