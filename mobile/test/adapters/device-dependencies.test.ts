import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Alert, Appearance, AppState, Linking, Platform } from 'react-native';
import { createDeviceDependencies } from '../../src/adapters/create-device-dependencies';
import { nativeAuthProvider } from '../../src/adapters/sign-in/native-auth-provider';
import { flushPromises } from './flush-promises';
import { createEmitter } from './native-mocks/create-emitter';

jest.mock('expo-notifications', () => jest.requireActual('./native-mocks/expo-notifications'));
jest.mock('expo-speech-recognition', () =>
  jest.requireActual('./native-mocks/expo-speech-recognition'),
);
jest.mock('react-native-mmkv', () => jest.requireActual('./native-mocks/react-native-mmkv'));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => mockEvents.addListener('networkState', listener),
}));

const mockEvents = createEmitter();
const dependencies = createDeviceDependencies('https://api.invalid');
const listener = jest.fn();

beforeEach(() => {
  listener.mockClear();
  AppState.addEventListener.mockImplementation(mockEvents.addListener);
  AccessibilityInfo.addEventListener.mockImplementation(mockEvents.addListener);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
});

it('uses native sign-in only on iOS', () => {
  expect(dependencies.authProvider === nativeAuthProvider).toBe(Platform.OS === 'ios');
});

describe('accessibility', () => {
  it('emits the current reduce-motion setting', async () => {
    dependencies.accessibility.subscribeToReduceMotion(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('does not overwrite a change with the slower initial value', async () => {
    dependencies.accessibility.subscribeToReduceMotion(listener);

    mockEvents.emit('reduceMotionChanged', false);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('emits nothing after unsubscribing', async () => {
    const unsubscribe = dependencies.accessibility.subscribeToReduceMotion(listener);

    unsubscribe();
    await flushPromises();
    mockEvents.emit('reduceMotionChanged', false);

    expect(listener).not.toHaveBeenCalled();
  });
});

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('emits the app state %s as %s', (status, expectedState) => {
  dependencies.appLifecycle.subscribeToState(listener);

  mockEvents.emit('change', status);

  expect(listener).toHaveBeenCalledWith(expectedState);
});

describe('dialogs', () => {
  function openDialog() {
    const alert = jest.spyOn(Alert, 'alert').mockImplementation();
    const answer = dependencies.dialogs.requestConfirmation({
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
    });
    const [, , buttons, options] = alert.mock.lastCall;
    return { answer, buttons, options };
  }

  it.each([
    [true, 'Delete'],
    [false, 'Keep'],
  ])('resolves %s when "%s" is pressed', async (expectedAnswer, label) => {
    const { answer, buttons } = openDialog();

    buttons.find(({ text }) => text === label).onPress();

    expect(await answer).toBe(expectedAnswer);
  });

  it('resolves false when the dialog is dismissed', async () => {
    const { answer, options } = openDialog();

    options.onDismiss();

    expect(await answer).toBe(false);
  });
});

it('rejects a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(dependencies.externalLinks.openUrl('sms:988')).rejects.toThrow('Unable to open');
});

it("plays the platform's selection haptic", () => {
  dependencies.haptics.playSelection();

  const expectedFunction = Platform.select({
    ios: Haptics.selectionAsync,
    android: Haptics.performAndroidHapticsAsync,
  });
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it.each([
  [1, true],
  [0, false],
])('reports %d reconnections when isConnected becomes %s', (expectedCount, isConnected) => {
  dependencies.network.subscribeToReconnect(listener);

  mockEvents.emit('networkState', { isConnected });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('applies the theme %s as the colour scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  dependencies.nativeAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
