import { randomUUID } from 'node:crypto';
import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { getLocalDateTime } from '@faith-journal/domain/calendar/time-zone';
import { calculateInsights } from '@faith-journal/domain/insights/calculate-insights';
import { MAX_BATCH_RECORD_COUNT, MAX_PULL_ROW_COUNT } from '@faith-journal/domain/sync/api-limits';
import { calculateSettingIndex } from '@faith-journal/domain/verses/story-settings';
import type { ServerState } from './server';

export const REJECTION_MESSAGE = 'entry.text is not accepted';

export class FakeApiError extends Error {
  data: { code: string; reason?: string };

  constructor(
    code: string,
    { reason, message = code }: { reason?: string; message?: string } = {},
  ) {
    super(message);
    this.data = { code, reason };
  }
}

export function createProcedures(state: ServerState) {
  function createSession() {
    const token = randomUUID();
    state.validTokens.add(token);
    return { token, user: state.user };
  }

  function writeEntries(writes) {
    if (writes.length > MAX_BATCH_RECORD_COUNT) throw new FakeApiError('BAD_REQUEST');
    if (writes.some((write) => state.rejectedTexts.has(write.text))) {
      throw new FakeApiError('BAD_REQUEST', { message: REJECTION_MESSAGE });
    }
    return { records: state.rows.writeEntries(writes) };
  }

  function getRow(table, key) {
    const row = state.rows.findRow(table, key);
    if (!row || row.isDeleted) throw new FakeApiError('NOT_FOUND');
    return row;
  }

  function ensureRow(table, fields) {
    const { localDate } = getLocalDateTime(new Date(state.user.createdAt), state.user.timezone);
    const settingIndex = calculateSettingIndex(localDate, fields.localDate);
    const pendingRow = { ...fields, state: 'pending', settingIndex };
    return state.rows.findRow(table, fields) ?? state.rows.storeRow(table, pendingRow);
  }

  function requireConsent() {
    if (state.user.aiConsent === 'granted') return;
    throw new FakeApiError('FORBIDDEN', { reason: 'AI_CONSENT_REQUIRED' });
  }

  function regenerateText(key, requiredState: string) {
    requireConsent();
    const row = getRow('generatedTexts', key);
    if (row.state !== requiredState) return row;
    return state.rows.storeRow('generatedTexts', { ...row, state: 'pending', text: null });
  }

  return {
    'auth.createNonce': () => ({ nonce: randomUUID() }),
    'auth.signInWithApple': createSession,
    'auth.startWebSignIn': () => ({ authorizeUrl: 'https://apple.test/authorize' }),
    'auth.redeemWebSignIn': createSession,
    'auth.signOut': (_input, token: string) => void state.validTokens.delete(token),
    'users.updateSettings': (changes) => (state.user = { ...state.user, ...changes }),
    'entries.create': ({ entry }) => writeEntries([entry]),
    'entries.update': ({ entry }) => writeEntries([entry]),
    'entries.remove': ({ tombstone }) => writeEntries([tombstone]),
    'entries.createMany': ({ records }) => writeEntries(records),
    'entries.get': (key) => getRow('entries', key),
    'entries.recent': ({ limit }) => state.rows.listEntries().slice(0, limit),
    'entries.retryRecommendations'(key) {
      const entry = getRow('entries', key);
      if (entry.recState !== 'failed') return entry;
      return state.rows.storeRow('entries', { ...entry, recState: 'pending' });
    },
    'saved.toggle': ({ record }) => ({ record: state.rows.writeSavedVerse(record) }),
    'sync.getEpoch': () => ({ syncEpoch: state.syncEpoch }),
    'sync.pullChanges': ({ cursor, limit = MAX_PULL_ROW_COUNT }) => ({
      user: state.user,
      ...state.rows.getChanges(cursor, limit),
    }),
    'insights.range'({ days, today }) {
      const entries = state.rows.listEntries();
      const entryDates = new Set(entries.map((entry) => entry.localDate));
      return calculateInsights({ days, today, entries, entryDates });
    },
    'pushDevices.update': () => undefined,
    'dailyVerses.ensure': (key) =>
      ensureRow('dailyVerses', { ...key, ref: null, moodContext: null }),
    'generatedTexts.ensure'(key) {
      requireConsent();
      return ensureRow('generatedTexts', { ...key, text: null });
    },
    'generatedTexts.retry': (key) => regenerateText(key, 'failed'),
    'generatedTexts.report': (key) => regenerateText(key, 'ready'),
    'verses.listTranslations': () => state.licensedTranslations,
    'verses.getText'({ ref, translation }) {
      if (!state.licensedTranslations.includes(translation)) return null;
      const text = `Sample ${translation} text of ${formatRef(ref)}`;
      const fetchedAt = state.clock.getCurrentTime().toISOString();
      return { ref, translation, text, copyright: `Sample ${translation} copyright`, fetchedAt };
    },
  };
}
