import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { flushPromises } from './flush-promises';
import { ExpoSpeechRecognitionModule as nativeModule } from './native-mocks/expo-speech-recognition';
import {
  createRecognizer,
  emitAudioStart,
  emitEnd,
  emitError,
  emitFinal,
  emitInterim,
  requestDictation,
  startDictation,
} from './start-dictation';

jest.mock('expo-keep-awake');
jest.mock('expo-speech-recognition', () =>
  jest.requireActual('./native-mocks/expo-speech-recognition'),
);
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expectedStatus, response) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(response);

  expect(await createRecognizer().getPermission()).toBe(expectedStatus);
});

it('passes the on-device requirement to the recognizer', async () => {
  await startDictation();

  expect(nativeModule.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(true);
});

it.each([
  ['en-GB', 'en-GB'],
  ['en-US', 'en-NG'],
  ['es-ES', 'es-AR'],
])('recognizes %s on a device set to %s', async (expectedTag, deviceTag) => {
  await startDictation(deviceTag);

  expect(nativeModule.start.mock.lastCall[0].lang).toBe(expectedTag);
});

it('keeps the screen on while listening', async () => {
  await startDictation();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('dictation');
});

it('restores the screen timeout when it ends', async () => {
  const { abort } = await startDictation();

  abort();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('dictation');
});

it('ignores alternative transcriptions', async () => {
  const { onTranscript } = await startDictation();

  emitFinal('I need peace', 'I need peas');

  expect(onTranscript).toHaveBeenLastCalledWith('I need peace');
});

it.each([
  ['not-allowed', 'permissionDenied'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'unavailable'],
  ['interrupted', 'interrupted'],
  ['network', 'transient'],
  ['client', 'transient'],
  ['no-speech', null],
  ['speech-timeout', null],
])('ends once after the error %s, with the failure %s', async (errorCode, expectedFailure) => {
  const { onEnd } = await startDictation();

  emitError(errorCode);
  emitEnd();

  expect(onEnd.mock.calls).toEqual([[expectedFailure]]);
});

it.each(['interrupted', 'network'])('keeps interim words after the error %s', async (errorCode) => {
  const { onTranscript } = await startDictation();

  emitInterim('I was saying');
  emitError(errorCode);
  emitEnd();

  expect(onTranscript).toHaveBeenLastCalledWith('I was saying');
});

it('ends after an error that precedes the start of audio', async () => {
  const { onEnd } = await requestDictation();

  emitError('service-not-allowed');
  emitEnd();

  expect(onEnd).toHaveBeenCalledWith('unavailable');
});

it('ends after a timeout when the recognizer never answers stop', async () => {
  const { stop, onEnd } = await startDictation();

  stop();
  jest.runOnlyPendingTimers();

  expect(onEnd).toHaveBeenCalledWith(null);
});

it.each(['stop', 'abort'])('never starts the recognizer after an immediate %s', async (command) => {
  const recognition = createRecognizer().startRecognition(
    { isOnDevice: true },
    { onEnd: jest.fn() },
  );

  recognition[command]();
  await flushPromises();

  expect(nativeModule.start).not.toHaveBeenCalled();
});

describe('abort', () => {
  it('ends synchronously', async () => {
    const { abort, onEnd } = await startDictation();

    abort();

    expect(onEnd).toHaveBeenCalledWith(null);
  });

  it('discards a late result', async () => {
    const { abort, onTranscript } = await startDictation();
    emitInterim('Saved words');

    abort();
    emitFinal('Saved words, late');

    expect(onTranscript).toHaveBeenLastCalledWith('Saved words');
  });

  it('closes a microphone that opens afterwards', async () => {
    const { abort } = await requestDictation();
    abort();
    nativeModule.abort.mockClear();

    emitAudioStart();

    expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  });

  it('does not end the next recognition with its late events', async () => {
    const { abort } = await startDictation();
    abort();
    const { onEnd } = await requestDictation();

    emitError('aborted');
    emitEnd();

    expect(onEnd).not.toHaveBeenCalled();
  });
});
