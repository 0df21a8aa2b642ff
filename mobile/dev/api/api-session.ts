import type { Entry } from '@faith-journal/domain/entries/entry';
import { MAX_BATCH_RECORD_COUNT } from '@faith-journal/domain/sync/api-limits';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import type { AppRouter } from '@faith-journal/server/app-router';
import { createTRPCClient, httpLink, type TRPCClient } from '@trpc/client';
import { fetchIdentityToken } from './dev-endpoints';

export type ApiClient = TRPCClient<AppRouter>;

export interface Journal {
  entries: Entry[];
  savedVerses: SavedVerse[];
}

function createClient(apiUrl: string, headers: Record<string, string>): ApiClient {
  return createTRPCClient<AppRouter>({ links: [httpLink({ url: `${apiUrl}/trpc`, headers })] });
}

/** Signs in as another device would. Creates the account if userId has none. */
export async function createSignedInClient(
  apiUrl: string,
  userId: string,
  timezone: string,
): Promise<ApiClient> {
  const { auth } = createClient(apiUrl, {});
  const { nonce } = await auth.createNonce.mutate();
  const { token } = await auth.signInWithApple.mutate({
    identityToken: await fetchIdentityToken(apiUrl, userId, nonce),
    authorizationCode: null,
    nonce,
    timezone,
  });
  return createClient(apiUrl, { Authorization: `Bearer ${token}` });
}

export async function uploadJournal(api: ApiClient, journal: Journal): Promise<void> {
  const { syncEpoch } = await api.sync.getEpoch.query();
  for (let index = 0; index < journal.entries.length; index += MAX_BATCH_RECORD_COUNT) {
    const records = journal.entries.slice(index, index + MAX_BATCH_RECORD_COUNT);
    await api.entries.createMany.mutate({ syncEpoch, records });
  }
  for (const record of journal.savedVerses) {
    await api.saved.toggle.mutate({ syncEpoch, record });
  }
}
