import { TextInput } from 'react-native';
import { createFakeAccessibility } from './accessibility';
import { createFakeAuthProvider } from './auth-provider';
import { createFakeNotificationScheduler } from './notification-scheduler';
import { createFakeSpeechRecognizer } from './speech-recognizer';

/** A test picks a value with fireEvent.changeText. */
function FakePicker({ value, onChange, accessibilityLabel }) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

/** The ports that screens use, beyond those of the data layer. */
export function createFakeDevicePorts() {
  return {
    accessibility: createFakeAccessibility(),
    authProvider: createFakeAuthProvider(),
    deviceLock: {
      getUnlockMethod: jest.fn().mockResolvedValue('faceId'),
      authenticateUser: jest.fn().mockResolvedValue(true),
      setAppSwitcherProtection: jest.fn().mockResolvedValue(undefined),
    },
    dialogs: { requestConfirmation: jest.fn().mockResolvedValue(true) },
    externalLinks: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    fileTransfer: {
      shareJson: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      shareViewImage: jest.fn().mockResolvedValue(undefined),
      pickFile: jest.fn().mockResolvedValue(null),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    nativeAppearance: { setTheme: jest.fn() },
    notificationScheduler: createFakeNotificationScheduler(),
    pickers: { DatePicker: FakePicker, TimePicker: FakePicker },
    speechRecognizer: createFakeSpeechRecognizer(),
    speechSynthesizer: { speakText: jest.fn().mockResolvedValue(undefined), stopSpeech: jest.fn() },
  };
}
