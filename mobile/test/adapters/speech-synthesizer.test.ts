import { speechSynthesizer } from '../../src/adapters/speech/speech-synthesizer';

const mockQueue = [];

jest.mock('expo-speech', () => ({
  speak: (text, options) => mockQueue.push({ text, ...options }),
  stop: async () => mockQueue.splice(0).forEach((utterance) => utterance.onStopped()),
}));

const LONG_TEXT = 'Be still and know.\n'.repeat(500).trim();
const listQueuedTexts = () => mockQueue.map(({ text }) => text);

it('resolves when the speech finishes', async () => {
  const speech = speechSynthesizer.speakText('Be still');

  mockQueue.shift().onDone();

  await expect(speech).resolves.toBeUndefined();
});

it('resolves when the speech is stopped', async () => {
  const speech = speechSynthesizer.speakText(LONG_TEXT);

  speechSynthesizer.stopSpeech();

  await expect(speech).resolves.toBeUndefined();
});

it('rejects when the engine fails', async () => {
  const speech = speechSynthesizer.speakText('Be still');

  mockQueue.shift().onError(new Error('engine failure'));

  await expect(speech).rejects.toThrow('engine failure');
});

it('replaces the current speech', () => {
  speechSynthesizer.speakText('First');

  speechSynthesizer.speakText('Second');

  expect(listQueuedTexts()).toEqual(['Second']);
});

it("keeps each utterance within Android's limit of 4,000 characters", () => {
  speechSynthesizer.speakText(LONG_TEXT);

  expect(Math.max(...listQueuedTexts().map((text) => text.length))).toBeLessThanOrEqual(4000);
});

it('splits a long text only between words', () => {
  speechSynthesizer.speakText(LONG_TEXT);

  expect(listQueuedTexts().join(' ').split(/\s+/)).toEqual(LONG_TEXT.split(/\s+/));
});
