import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { AppDependencies } from '../ports/app-dependencies';
import { accessibility } from './accessibility';
import { appLifecycle } from './app-lifecycle';
import { deviceLocale } from './device-locale';
import { deviceLock } from './device-lock';
import { dialogs } from './dialogs';
import { externalLinks } from './external-links';
import { createFileTransfer } from './files/file-transfer';
import { haptics } from './haptics';
import { nativeAppearance } from './native-appearance';
import { createNetwork } from './network';
import { createNotificationScheduler } from './notifications/notification-scheduler';
import { createPickers } from './pickers/pickers';
import { createBrowserAuthProvider } from './sign-in/browser-auth-provider';
import { nativeAuthProvider } from './sign-in/native-auth-provider';
import { createSpeechRecognizer } from './speech/speech-recognizer';
import { speechSynthesizer } from './speech/speech-synthesizer';
import { createAccountStores } from './stores/account-stores';
import { openInstallationStore } from './stores/mmkv-store';
import { createSecretStore } from './stores/secret-store';

/** Call once per launch: it also deletes the previous launch's temporary files and stores. */
export function createDeviceDependencies(apiUrl: string): AppDependencies {
  const installationStore = openInstallationStore();
  const secretStore = createSecretStore(installationStore);
  return {
    accessibility,
    accountStores: createAccountStores(installationStore, secretStore),
    appLifecycle,
    authProvider:
      Platform.OS === 'ios' ? nativeAuthProvider : createBrowserAuthProvider(secretStore),
    clock: { getCurrentTime: () => new Date() },
    deviceLocale,
    deviceLock,
    dialogs,
    externalLinks,
    fileTransfer: createFileTransfer(),
    haptics,
    idGenerator: { createUuid: randomUUID },
    nativeAppearance,
    network: createNetwork(apiUrl),
    notificationScheduler: createNotificationScheduler(installationStore),
    pickers: createPickers(deviceLocale),
    secretStore,
    speechRecognizer: createSpeechRecognizer(deviceLocale),
    speechSynthesizer,
  };
}
