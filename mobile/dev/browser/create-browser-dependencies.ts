import type { AppDependencies } from '../../src/ports/app-dependencies';
import { deviceStore } from './device-store';
import { fakeAccessibility } from './fakes/accessibility';
import { fakeAppLifecycle } from './fakes/app-lifecycle';
import { createFakeAuthProvider } from './fakes/auth-provider';
import { fakeDeviceLocale } from './fakes/device-locale';
import { fakeDeviceLock } from './fakes/device-lock';
import { fakeDialogs } from './fakes/dialogs';
import { fakeExternalLinks } from './fakes/external-links';
import { fakeFileTransfer } from './fakes/file-transfer';
import { fakeNativeAppearance } from './fakes/native-appearance';
import { createFakeNetwork } from './fakes/network';
import { fakeNotificationScheduler } from './fakes/notification-scheduler';
import { fakePickers } from './fakes/pickers';
import { fakeSpeechRecognizer } from './fakes/speech-recognizer';
import { createFakeSpeechSynthesizer } from './fakes/speech-synthesizer';
import { fakeAccountStores, fakeSecretStore } from './fakes/storage';

export function createBrowserDependencies(apiUrl: string): AppDependencies {
  return {
    accessibility: fakeAccessibility,
    accountStores: fakeAccountStores,
    appLifecycle: fakeAppLifecycle,
    authProvider: createFakeAuthProvider(apiUrl),
    clock: { getCurrentTime: () => new Date(Date.now() + deviceStore.getState().clockOffsetMs) },
    deviceLocale: fakeDeviceLocale,
    deviceLock: fakeDeviceLock,
    dialogs: fakeDialogs,
    externalLinks: fakeExternalLinks,
    fileTransfer: fakeFileTransfer,
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    idGenerator: { createUuid: () => crypto.randomUUID() },
    nativeAppearance: fakeNativeAppearance,
    network: createFakeNetwork(apiUrl),
    notificationScheduler: fakeNotificationScheduler,
    pickers: fakePickers,
    secretStore: fakeSecretStore,
    speechRecognizer: fakeSpeechRecognizer,
    speechSynthesizer: createFakeSpeechSynthesizer(),
  };
}
