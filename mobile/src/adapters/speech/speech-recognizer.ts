import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  ExpoSpeechRecognitionModule as NativeRecognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { DeviceLocale } from '../../ports/device-locale';
import type { SpeechRecognizer } from '../../ports/speech-recognizer';
import { toPermissionStatus } from '../permission-status';
import { startRecognition } from './recognition';
import { resolveRecognitionLanguage } from './recognition-language';

const ANDROID_13_API_LEVEL = 33;
const KEEP_AWAKE_TAG = 'dictation';

async function buildOptions(
  deviceTag: string,
  isOnDevice: boolean,
): Promise<ExpoSpeechRecognitionOptions> {
  const { languageTag } = await resolveRecognitionLanguage(deviceTag);
  return {
    lang: languageTag,
    requiresOnDeviceRecognition: isOnDevice,
    continuous: Platform.OS !== 'android' || Platform.Version >= ANDROID_13_API_LEVEL,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    iosTaskHint: 'dictation',
    androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
  };
}

export function createSpeechRecognizer(deviceLocale: DeviceLocale): SpeechRecognizer {
  const getDeviceTag = (): string => deviceLocale.getLocaleSettings().languageTag;
  return {
    getPermission: () => NativeRecognizer.getPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => NativeRecognizer.requestPermissionsAsync().then(toPermissionStatus),
    async isOnDeviceAssured() {
      const language = await resolveRecognitionLanguage(getDeviceTag());
      return language.isOnDeviceAssured;
    },
    startRecognition({ isOnDevice }, listener) {
      // Speech does not reset the screen timeout, and a locked screen ends the dictation.
      void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      return startRecognition(buildOptions(getDeviceTag(), isOnDevice), {
        ...listener,
        onEnd(failure) {
          void deactivateKeepAwake(KEEP_AWAKE_TAG);
          listener.onEnd(failure);
        },
      });
    },
  };
}
