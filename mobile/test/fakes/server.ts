import { randomUUID } from 'node:crypto';
import {
  LICENSED_TRANSLATIONS,
  type LicensedTranslation,
} from '@faith-journal/domain/bible/translations';
import type { EntryRecord } from '@faith-journal/domain/entries/entry';
import { MAX_REQUEST_BODY_BYTES } from '@faith-journal/domain/sync/api-limits';
import { isTombstone } from '@faith-journal/domain/sync/tombstone';
import { DEFAULT_SETTINGS, type User } from '@faith-journal/domain/users/user';
import type { DailyVerse } from '@faith-journal/domain/verses/daily-verse';
import type { GeneratedText } from '@faith-journal/domain/verses/generated-text';
import type { SavedVerse } from '@faith-journal/domain/verses/saved-verse';
import type { Clock } from '../../src/ports/clock';
import { finishJobs } from './server-jobs';
import { createProcedures, FakeApiError } from './server-procedures';
import { createServerRows } from './server-rows';

export type FakeServer = ReturnType<typeof createFakeServer>;
export type ServerState = ReturnType<typeof createServerState>;

function createServerState(clock: Clock) {
  const createdAt = clock.getCurrentTime().toISOString();
  return {
    clock,
    user: { ...DEFAULT_SETTINGS, id: 'test-user', createdAt, timezone: 'America/Chicago' },
    rows: createServerRows(),
    syncEpoch: randomUUID(),
    validTokens: new Set<string>(),
    deletedAccountTokens: new Set<string>(),
    rejectedTexts: new Set<string>(),
    licensedTranslations: [...LICENSED_TRANSLATIONS],
    isModelFailing: false,
    areJobsHeld: false,
  };
}

/** The whole API for one account, in memory. A job finishes right after the request that starts it. */
export function createFakeServer(clock: Clock) {
  const state = createServerState(clock);
  const procedures = { ...createProcedures(state), 'users.deleteAccount': deleteAccount };
  const requests: { path: string; input: unknown }[] = [];

  function deleteAccount() {
    Object.assign(state, createServerState(clock), { deletedAccountTokens: state.validTokens });
  }

  function validateRequest(path: string, input, token: string) {
    if (path.startsWith('auth.') && path !== 'auth.signOut') return;
    if (state.deletedAccountTokens.has(token)) {
      throw new FakeApiError('UNAUTHORIZED', { reason: 'ACCOUNT_DELETED' });
    }
    if (!state.validTokens.has(token)) throw new FakeApiError('UNAUTHORIZED');
    if (Buffer.byteLength(JSON.stringify(input)) > MAX_REQUEST_BODY_BYTES) {
      throw new FakeApiError('PAYLOAD_TOO_LARGE');
    }
    if (input?.syncEpoch && input.syncEpoch !== state.syncEpoch) {
      throw new FakeApiError('PRECONDITION_FAILED', { reason: 'SYNC_EPOCH_MISMATCH' });
    }
  }

  function runJobs() {
    if (!state.areJobsHeld) finishJobs(state.rows, state.isModelFailing);
  }

  return {
    /** Returns the body of a tRPC response. */
    handleRequest(path: string, input: unknown, token: string) {
      requests.push({ path, input });
      try {
        validateRequest(path, input, token);
        return { result: { data: procedures[path](input, token) } };
      } catch (error) {
        if (!(error instanceof FakeApiError)) throw error;
        return { error: { code: -32600, message: error.message, data: error.data } };
      } finally {
        runJobs();
      }
    },

    requests,
    listInputs: (path: string) =>
      requests.filter((request) => request.path === path).map((request) => request.input),
    getUser: () => state.user,
    listEntries: () => state.rows.listEntries(),
    listSavedVerses: () => state.rows.listRows('savedVerses').filter((row) => !isTombstone(row)),

    // These write as another device would. The app sees the result after its next sync.
    createSession: procedures['auth.signInWithApple'],
    updateUser: (changes: Partial<User>) => procedures['users.updateSettings'](changes),
    seedEntries: (records: EntryRecord[]) => void state.rows.writeEntries(records),
    seedSavedVerse(verse: Pick<SavedVerse, 'ref'> & Partial<SavedVerse>): SavedVerse {
      const savedAt = clock.getCurrentTime().toISOString();
      return state.rows.writeSavedVerse({
        writeIds: [randomUUID()],
        note: null,
        savedAt,
        ...verse,
      });
    },
    seedDailyVerse: (row: DailyVerse) => void state.rows.storeRow('dailyVerses', row),
    seedGeneratedText: (row: GeneratedText) => void state.rows.storeRow('generatedTexts', row),

    setModelFailing(isFailing: boolean) {
      state.isModelFailing = isFailing;
    },
    /** Held jobs stay pending, and finish when areHeld becomes false. */
    setJobsHeld(areHeld: boolean) {
      state.areJobsHeld = areHeld;
      runJobs();
    },
    setLicensedTranslations(translations: LicensedTranslation[]) {
      state.licensedTranslations = translations;
    },
    /** Answers BAD_REQUEST to a write of an entry with this text. */
    rejectEntryText: (text: string) => void state.rejectedTexts.add(text),
    expireSessions: () => state.validTokens.clear(),
    deleteAccount,
    /** Returns a function that restores the current data under a new epoch. */
    createBackup() {
      const { user } = state;
      const restoreRows = state.rows.createBackup();
      return () => {
        restoreRows();
        Object.assign(state, { user, syncEpoch: randomUUID() });
      };
    },
  };
}
