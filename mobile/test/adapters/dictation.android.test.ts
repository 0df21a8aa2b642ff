import { Platform } from 'react-native';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  setInstalledLocales,
} from './native-mocks/expo-speech-recognition';
import {
  createRecognizer,
  emitAudioStart,
  emitEnd,
  emitError,
  emitFinal,
  emitInterim,
  startDictation,
} from './start-dictation';

jest.mock('expo-speech-recognition', () =>
  jest.requireActual('./native-mocks/expo-speech-recognition'),
);

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

describe('Android 13', () => {
  beforeEach(() => setApiLevel(33));

  it('joins segments with one space', async () => {
    const { onTranscript } = await startDictation();

    emitInterim('work was');
    emitFinal('Work was hard.');
    emitInterim('I prayed');

    expect(onTranscript).toHaveBeenLastCalledWith('Work was hard. I prayed');
  });

  describe('when stop is answered by a client error', () => {
    let dictation;

    beforeEach(async () => {
      dictation = await startDictation();
      emitInterim('I prayed');
      dictation.stop();
      emitError('client');
      emitEnd();
    });

    it('keeps the interim words', () => {
      expect(dictation.onTranscript).toHaveBeenLastCalledWith('I prayed');
    });

    it('reports no failure', () => {
      expect(dictation.onEnd).toHaveBeenCalledWith(null);
    });
  });
});

describe('Android 12', () => {
  beforeEach(() => setApiLevel(31));

  it.each([
    ['final', emitFinal],
    ['interim', emitInterim],
  ])('appends the next session to the %s text of the last one', async (_kind, emitResult) => {
    const { onTranscript } = await startDictation();

    emitResult('help me');
    emitEnd();
    emitAudioStart();
    emitFinal('help me');

    expect(onTranscript).toHaveBeenLastCalledWith('help me help me');
  });

  it('ends after a session without speech', async () => {
    const { onEnd } = await startDictation();
    emitFinal('help me');
    emitEnd();

    emitAudioStart();
    emitError('no-speech');
    emitEnd();

    expect(onEnd.mock.calls).toEqual([[null]]);
  });

  it('starts no session after stop', async () => {
    const { stop } = await startDictation();

    stop();
    emitFinal('help me');
    emitEnd();

    expect(nativeModule.start).toHaveBeenCalledTimes(1);
  });
});

it('turns off the masking of offensive words', async () => {
  await startDictation();

  expect(nativeModule.start.mock.lastCall[0].androidIntentOptions).toEqual({
    EXTRA_MASK_OFFENSIVE_WORDS: false,
  });
});

describe('isOnDeviceAssured', () => {
  it('is true when a model of the language is installed', async () => {
    expect(await createRecognizer('en-NG').isOnDeviceAssured()).toBe(true);
  });

  it('is false when no model is listed', async () => {
    setInstalledLocales([]);

    expect(await createRecognizer().isOnDeviceAssured()).toBe(false);
  });

  it('is false when the service rejects the query', async () => {
    nativeModule.getSupportedLocales.mockRejectedValue(new Error('error_14'));

    expect(await createRecognizer().isOnDeviceAssured()).toBe(false);
  });
});
