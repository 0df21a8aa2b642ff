import { readFileSync } from 'node:fs';
import path from 'node:path';

it('passes no message to logcat in the installed Android speech service', () => {
  const packageDirectory = path.dirname(require.resolve('expo-speech-recognition/package.json'));
  const sourcePath = 'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt';

  const logCalls = readFileSync(path.join(packageDirectory, sourcePath), 'utf8').match(
    /Log\.\w\(.*/g,
  );

  expect(logCalls).toEqual([expect.stringContaining('"Found service for package')]);
});
