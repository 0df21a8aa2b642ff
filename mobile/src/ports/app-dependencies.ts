import type { Accessibility } from './accessibility';
import type { AppLifecycle } from './app-lifecycle';
import type { AuthProvider } from './auth-provider';
import type { Clock } from './clock';
import type { DeviceLocale } from './device-locale';
import type { DeviceLock } from './device-lock';
import type { Dialogs } from './dialogs';
import type { ExternalLinks } from './external-links';
import type { FileTransfer } from './file-transfer';
import type { Haptics } from './haptics';
import type { IdGenerator } from './id-generator';
import type { AccountStores } from './key-value-store';
import type { NativeAppearance } from './native-appearance';
import type { Network } from './network';
import type { NotificationScheduler } from './notification-scheduler';
import type { Pickers } from './pickers';
import type { SecretStore } from './secret-store';
import type { SpeechRecognizer } from './speech-recognizer';
import type { SpeechSynthesizer } from './speech-synthesizer';

/** Every device capability that the app uses. An entry point supplies all of them. */
export interface AppDependencies {
  accessibility: Accessibility;
  accountStores: AccountStores;
  appLifecycle: AppLifecycle;
  authProvider: AuthProvider;
  clock: Clock;
  deviceLocale: DeviceLocale;
  deviceLock: DeviceLock;
  dialogs: Dialogs;
  externalLinks: ExternalLinks;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  idGenerator: IdGenerator;
  nativeAppearance: NativeAppearance;
  network: Network;
  notificationScheduler: NotificationScheduler;
  pickers: Pickers;
  secretStore: SecretStore;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
}
