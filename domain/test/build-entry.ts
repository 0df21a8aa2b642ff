import { randomUUID } from 'node:crypto';
import type { Entry } from '../src/entries/entry';

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const id = overrides.id ?? randomUUID();
  const localDate = overrides.localDate ?? '2027-01-09';
  const createdAt = overrides.createdAt ?? `${localDate}T15:00:00.000Z`;
  return {
    id,
    writeIds: [id],
    createdAt,
    updatedAt: createdAt,
    localDate,
    localTime: '09:00',
    mood: 3,
    tags: ['anxious'],
    text: 'Still waiting on the results.',
    isModelEligible: false,
    recState: 'ready',
    recommendations: [],
    ...overrides,
  };
}
