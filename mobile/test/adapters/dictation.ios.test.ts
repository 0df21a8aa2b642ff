import { ExpoSpeechRecognitionModule as nativeModule } from './native-mocks/expo-speech-recognition';
import {
  createRecognizer,
  emitEnd,
  emitError,
  emitFinal,
  emitInterim,
  requestDictation,
  startDictation,
} from './start-dictation';

jest.mock('expo-speech-recognition', () =>
  jest.requireActual('./native-mocks/expo-speech-recognition'),
);
jest.useFakeTimers();

describe('iOS 17', () => {
  it('replaces cumulative interim results with the final result after stop', async () => {
    const { stop, onTranscript } = await startDictation();

    emitInterim('I feel');
    emitInterim('I feel tired');
    stop();
    emitFinal('I feel tired today.');
    emitEnd();

    expect(onTranscript.mock.calls.flat()).toEqual([
      'I feel',
      'I feel tired',
      'I feel tired today.',
    ]);
  });

  it.each([
    ['I feel tired', 'I feel tired but hopeful', 4000],
    ['I feel tired', 'I feel tired.', 2000],
    ['I need piece', 'I need peace', 2000],
    ['Their', 'There', 200],
    ['Twenty five', '25', 200],
  ])('replaces "%s" with its revision "%s" after %d ms', async (text, revisedText, delayMs) => {
    const { onTranscript } = await startDictation();

    emitInterim(text);
    jest.advanceTimersByTime(delayMs);
    emitInterim(revisedText);

    expect(onTranscript).toHaveBeenLastCalledWith(revisedText);
  });
});

describe('iOS 18', () => {
  it('joins space-prefixed segments with one space', async () => {
    const { onTranscript } = await startDictation();

    emitInterim('Work was');
    emitFinal('Work was hard.');
    emitInterim(' I');
    emitFinal(' I prayed.');

    expect(onTranscript).toHaveBeenLastCalledWith('Work was hard. I prayed.');
  });

  it('keeps interim words when the last final result is empty', async () => {
    const { stop, onTranscript } = await startDictation();

    emitFinal('Work was hard.');
    emitInterim(' I prayed');
    stop();
    emitFinal();
    emitEnd();

    expect(onTranscript).toHaveBeenLastCalledWith('Work was hard. I prayed');
  });

  it('discards a duplicate final result', async () => {
    const { onTranscript } = await startDictation();

    emitFinal('Amen.');
    emitFinal(' Amen.');

    expect(onTranscript).toHaveBeenLastCalledWith('Amen.');
  });

  it('keeps a phrase that the user says twice', async () => {
    const { onTranscript } = await startDictation();

    emitFinal('Help me.');
    emitInterim(' Help');
    emitFinal(' Help me.');

    expect(onTranscript).toHaveBeenLastCalledWith('Help me. Help me.');
  });

  it.each([
    ['Amen', 2000],
    ['I feel tired', 2000],
    ['I could not sleep at all last night', 0],
  ])(
    'keeps the unfinalized segment "%s" when another starts %d ms later',
    async (text, delayMs) => {
      const { onTranscript } = await startDictation();

      emitInterim(text);
      jest.advanceTimersByTime(delayMs);
      emitInterim('I');
      emitInterim('I prayed');

      expect(onTranscript).toHaveBeenLastCalledWith(`${text} I prayed`);
    },
  );

  it('keeps an unfinalized segment when a longer one starts after a silence', async () => {
    const { onTranscript } = await startDictation();

    emitInterim('Tired');
    jest.advanceTimersByTime(2000);
    emitInterim('I miss her');

    expect(onTranscript).toHaveBeenLastCalledWith('Tired I miss her');
  });

  it('keeps an unfinalized segment when the next one has only a final result', async () => {
    const { onTranscript } = await startDictation();

    emitInterim('I had a very long day');
    jest.advanceTimersByTime(4000);
    emitFinal('Amen');

    expect(onTranscript).toHaveBeenLastCalledWith('I had a very long day Amen');
  });

  it('replaces a short hypothesis with its final result after a silence', async () => {
    const { onTranscript } = await startDictation();

    emitInterim('Twenty five');
    jest.advanceTimersByTime(2000);
    emitFinal('25');

    expect(onTranscript).toHaveBeenLastCalledWith('25');
  });
});

it('ends when not-allowed arrives without an end event', async () => {
  const { onEnd } = await requestDictation();

  emitError('not-allowed');

  expect(onEnd).toHaveBeenCalledWith('permissionDenied');
});

describe('isOnDeviceAssured', () => {
  it('is true when the device locale has on-device support', async () => {
    expect(await createRecognizer('en-US').isOnDeviceAssured()).toBe(true);
  });

  it('is false when the device locale lacks on-device support', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    expect(await createRecognizer('en-US').isOnDeviceAssured()).toBe(false);
  });

  it('is false when recognition uses another locale', async () => {
    expect(await createRecognizer('en-NG').isOnDeviceAssured()).toBe(false);
  });
});
