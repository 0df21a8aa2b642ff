import { ExpoSpeechRecognitionModule as NativeRecognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

interface RecognitionLanguage {
  languageTag: string;
  isOnDeviceAssured: boolean;
}

const DEFAULT_LANGUAGE_TAG = 'en-US';

/** On iOS this lists every supported locale, and on Android 12 and earlier none. */
function listInstalledLocales(): Promise<string[]> {
  return NativeRecognizer.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales,
    // Some Android recognition services reject the query.
    () => [],
  );
}

function findClosestLocale(locales: string[], languageTag: string): string | undefined {
  const [languageCode] = languageTag.split('-');
  const candidates = locales.filter((locale) => locale.startsWith(`${languageCode}-`));
  const preferredTags = [languageTag, DEFAULT_LANGUAGE_TAG];
  return preferredTags.find((tag) => candidates.includes(tag)) ?? candidates[0];
}

/** Recognizers refuse a tag that they do not list, such as en-NG, so the closest one is used. */
export async function resolveRecognitionLanguage(deviceTag: string): Promise<RecognitionLanguage> {
  const closestTag = findClosestLocale(await listInstalledLocales(), deviceTag);
  if (Platform.OS === 'android') {
    return { languageTag: closestTag ?? deviceTag, isOnDeviceAssured: closestTag !== undefined };
  }
  return {
    languageTag: closestTag ?? DEFAULT_LANGUAGE_TAG,
    // supportsOnDeviceRecognition answers for the device's locale only.
    isOnDeviceAssured: closestTag === deviceTag && NativeRecognizer.supportsOnDeviceRecognition(),
  };
}
