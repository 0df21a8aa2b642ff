import { formatRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { Settings } from '@faith-journal/domain/users/user';
import { describe, expect, it } from 'vitest';
import { createAnthropicTextModel } from '../src/adapters/anthropic-text-model';
import { FIXED_REF_KEYS } from './fake-text-model';
import { startLocalHttpServer, type StubResponse } from './local-http-server';
import { buildMessageResponse, buildPassagesResponse } from './model-responses';
import { buildPendingEntry } from './support/build-records';
import { setUpTestServer } from './support/test-server';

const { createTestUser, runJobs, textModel } = await setUpTestServer();

const VALID_RESPONSE = buildPassagesResponse(FIXED_REF_KEYS);
const INVALID_REF_RESPONSE = buildMessageResponse(
  JSON.stringify({
    passages: [{ book: 'John', chapter: 3, verseStart: 99, verseEnd: null, reason: 'Loved' }],
  }),
);

async function runRecommendationJob(
  responses: StubResponse[],
  aiConsent: Settings['aiConsent'] = 'granted',
  entry = buildPendingEntry(),
) {
  const { baseUrl, requests } = await startLocalHttpServer(responses);
  const adapter = createAnthropicTextModel({ apiKey: 'test-key', baseUrl });
  textModel.recommendVerses.mockImplementation(adapter.recommendVerses);
  const user = await createTestUser({ aiConsent });
  await user.api.entries.create.mutate({ syncEpoch: user.syncEpoch, entry });
  await runJobs();
  return { user, requests, entry: await user.api.entries.get.query({ id: entry.id }) };
}

describe('recommendation job with the real model adapter', () => {
  it('uses the second response after an invalid reference', async () => {
    const { entry } = await runRecommendationJob([INVALID_REF_RESPONSE, VALID_RESPONSE]);

    expect(entry.recommendations.map(({ ref }) => formatRefKey(ref))).toEqual(FIXED_REF_KEYS);
  });

  it('asks again only once', async () => {
    const { requests } = await runRecommendationJob(Array(3).fill(INVALID_REF_RESPONSE));

    expect(requests).toHaveLength(2);
  });

  it.each(['refusal', 'max_tokens'])('marks the entry failed after %s', async (stopReason) => {
    const { entry } = await runRecommendationJob([buildMessageResponse('', stopReason)]);

    expect(entry.recState).toBe('failed');
  });

  it('sends nothing that identifies the user', async () => {
    const { user, entry, requests } = await runRecommendationJob([VALID_RESPONSE]);

    const requestText = JSON.stringify(requests[0]);
    const identifiers = [user.id, user.token, entry.id, entry.localDate, 'Chicago'];
    expect(identifiers.filter((identifier) => requestText.includes(identifier))).toEqual([]);
  });

  it.each([
    ['self-harm', 'I want to kill myself.'],
    ['abuse', 'My husband hit me again last night.'],
  ])('sends no request for %s language', async (_description, text) => {
    const entry = buildPendingEntry({ text });

    const { requests } = await runRecommendationJob(
      Array(2).fill(VALID_RESPONSE),
      'granted',
      entry,
    );

    expect(requests).toEqual([]);
  });

  it.each(['unset', 'declined'] as const)(
    'sends no request when aiConsent is %s',
    async (aiConsent) => {
      const { requests } = await runRecommendationJob([VALID_RESPONSE], aiConsent);

      expect(requests).toEqual([]);
    },
  );
});
