import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { describe, expect, it } from 'vitest';
import { createApiBibleVerseSource } from '../../src/adapters/api-bible-verse-source';
import { createVerseSources } from '../../src/adapters/create-verse-sources';
import { createEsvVerseSource } from '../../src/adapters/esv-verse-source';
import { mockAbortTimeout, startLocalHttpServer, type StubResponse } from '../local-http-server';

const REF = parseRefKey('PHP 4:6-7');

async function createTestSources(...responses: StubResponse[]) {
  const server = await startLocalHttpServer(responses);
  const options = { apiKey: 'test-key', baseUrl: server.baseUrl };
  const sources = {
    ESV: createEsvVerseSource(options),
    NIV: createApiBibleVerseSource({ ...options, translation: 'NIV' }),
  };
  return { server, sources };
}

describe('ESV API', () => {
  const passageResponse = {
    body: { parsed: [[50004006, 50004007]], passages: ['[6] First verse. [7] Second\nverse.\n\n'] },
  };

  it('returns a passage without verse numbers', async () => {
    const { sources } = await createTestSources(passageResponse);

    expect(await sources.ESV.fetchPassage(REF)).toEqual({
      text: 'First verse. Second verse.',
      copyright: expect.stringContaining('Crossway'),
    });
  });

  it('sends the key as a token', async () => {
    const { sources, server } = await createTestSources(passageResponse);

    await sources.ESV.fetchPassage(REF);

    expect(server.requests[0].headers.authorization).toBe('Token test-key');
  });

  it.each([
    ['PHP 4:6-7', 'Philippians 4:6-7'],
    ['JUD 1:24', 'Jude 1:24'],
  ])('requests %s as "%s"', async (refKey, expectedQuery) => {
    const { sources, server } = await createTestSources(passageResponse);

    await sources.ESV.fetchPassage(parseRefKey(refKey));

    expect(server.requests[0].url.searchParams.get('q')).toBe(expectedQuery);
  });

  it('removes the title of a psalm', async () => {
    const { sources } = await createTestSources({
      body: { parsed: [[19023001, 19023001]], passages: ['A Psalm of David.\n\n[1] First verse.'] },
    });

    const passage = await sources.ESV.fetchPassage(parseRefKey('PSA 23:1'));

    expect(passage?.text).toBe('First verse.');
  });

  it.each([
    ['no passage', { parsed: [], passages: [] }],
    ['empty text', { parsed: [[40017021, 40017021]], passages: ['\n'] }],
    ['another verse', { parsed: [[40017020, 40017020]], passages: ['[20] Another verse.'] }],
  ])('returns null when an omitted verse is answered with %s', async (_description, body) => {
    const { sources } = await createTestSources({ body });

    expect(await sources.ESV.fetchPassage(parseRefKey('MAT 17:21'))).toBeNull();
  });
});

describe('API.Bible', () => {
  const passageResponse = {
    body: { data: { content: '   First verse.\n  Second verse.\n', copyright: 'Test notice ' } },
  };

  it('returns a passage with its copyright', async () => {
    const { sources } = await createTestSources(passageResponse);

    expect(await sources.NIV.fetchPassage(REF)).toEqual({
      text: 'First verse. Second verse.',
      copyright: 'Test notice',
    });
  });

  it('sends the key in the api-key header', async () => {
    const { sources, server } = await createTestSources(passageResponse);

    await sources.NIV.fetchPassage(REF);

    expect(server.requests[0].headers['api-key']).toBe('test-key');
  });

  it.each([
    ['PHP 4:6-7', 'PHP.4.6-PHP.4.7'],
    ['JUD 1:24', 'JUD.1.24'],
  ])('requests %s as %s', async (refKey, passageId) => {
    const { sources, server } = await createTestSources(passageResponse);

    await sources.NIV.fetchPassage(parseRefKey(refKey));

    expect(server.requests[0].url.pathname).toBe(
      `/v1/bibles/78a9f6124f344018-01/passages/${passageId}`,
    );
  });

  it('requests a psalm without its title', async () => {
    const { sources, server } = await createTestSources(passageResponse);

    await sources.NIV.fetchPassage(parseRefKey('PSA 23:1'));

    expect(server.requests[0].url.searchParams.get('include-titles')).toBe('false');
  });

  it.each([
    ['empty text', { body: { data: { content: ' \n', copyright: 'Test notice' } } }],
    ['status 404', { status: 404, body: { message: 'Not Found' } }],
  ])('returns null when an omitted verse is answered with %s', async (_description, response) => {
    const { sources } = await createTestSources(response);

    expect(await sources.NIV.fetchPassage(parseRefKey('MAT 17:21'))).toBeNull();
  });
});

describe('provider failures', () => {
  it.each([
    ['ESV', 'a wrong key', 401],
    ['ESV', 'an exhausted quota', 429],
    ['NIV', 'a wrong key', 403],
    ['NIV', 'an exhausted quota', 403],
  ] as const)('%s rejects without a retry for %s', async (translation, message, status) => {
    const { sources, server } = await createTestSources({ status, body: { message } });

    await expect(sources[translation].fetchPassage(REF)).rejects.toThrow(`status ${status}`);
    expect(server.requests).toHaveLength(1);
  });

  it.each(['ESV', 'NIV'] as const)('%s rejects when the timeout expires', async (translation) => {
    const { expireTimeout } = mockAbortTimeout();
    const { sources, server } = await createTestSources();

    const passage = sources[translation].fetchPassage(REF);
    await server.waitForRequest();
    expireTimeout();

    await expect(passage).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('createVerseSources', () => {
  it('enables only the translations that have a key', () => {
    const sources = createVerseSources({ ESV_API_KEY: 'key', NIV_API_KEY: '', NLT_API_KEY: 'key' });

    expect(Object.keys(sources)).toEqual(['ESV', 'NLT']);
  });
});
