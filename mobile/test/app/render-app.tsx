import type { Entry } from '@faith-journal/domain/entries/entry';
import type { User } from '@faith-journal/domain/users/user';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { createApp } from '../../src/create-app';
import { createFakeDataPorts } from '../fakes/data-ports';
import { createFakeDevicePorts } from '../fakes/device-ports';
import { removeRenderingOverhead } from './rendering-overhead';
import { listUnlabelledControls } from './unlabelled-controls';

/** Exceeds a result poll, the delay of the "Syncing" chip, and a tab transition. */
const SETTLE_DURATION_MS = 1000;
/** Far from the fake clock's date, so that code which bypasses the clock port fails. */
const SYSTEM_TIME_MS = Date.parse('2031-07-15T03:00:00Z');

setUpTests();
removeRenderingOverhead();
// Jest's default fontScale is 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

beforeEach(() => {
  jest.useFakeTimers({ now: SYSTEM_TIME_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/**
 * Runs action and the timers that follow it. Fails the test if any mounted control then lacks a
 * role or a label, so every state that a test reaches is checked.
 */
export async function runAction(action: () => unknown, durationMs = SETTLE_DURATION_MS) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  expect(listUnlabelledControls(screen.UNSAFE_root)).toEqual([]);
}

export function advanceTime(durationMs: number) {
  return runAction(() => undefined, durationMs);
}

export function pressControl(name: string | RegExp, role = 'button') {
  const control = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

export function enterText(label: string | RegExp, text: string) {
  const input = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(input, text));
}

export function setSwitch(name: string | RegExp, value: boolean) {
  const control = screen.getByRole('switch', { name });
  return runAction(() => fireEvent(control, 'valueChange', value));
}

interface AppOptions {
  isSignedIn?: boolean;
  user?: Partial<User>;
  entries?: Entry[];
}

/** Creates the fakes without rendering, for a test that arranges them before startApp. */
export function createTestApp({ isSignedIn = true, user, entries = [] }: AppOptions = {}) {
  const { ports: dataPorts, server, seedSession } = createFakeDataPorts();
  const ports = { ...dataPorts, ...createFakeDevicePorts() };
  server.updateUser({ onboarded: isSignedIn, ...user });
  server.seedEntries(entries);
  if (isSignedIn) void seedSession();

  async function startApp() {
    const App = createApp(ports);
    render(<App />);
    await advanceTime(SETTLE_DURATION_MS);
  }

  return {
    ...ports,
    server,
    startApp,
    /** Keeps only what the app wrote to its stores. */
    async restartApp() {
      screen.unmount();
      await startApp();
    },
  };
}

/** Renders the whole app: by default signed in, onboarded, at 09:00 on 2027-01-09 in Chicago. */
export async function renderApp(options?: AppOptions) {
  const app = createTestApp(options);
  await app.startApp();
  return app;
}
