import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import type { createServerRows } from './server-rows';

export const MODEL_RECOMMENDATIONS = [
  { ref: parseRefKey('PHP 4:6-7'), reason: 'Peace in the middle of worry' },
  { ref: parseRefKey('PSA 34:18'), reason: 'God is near when your heart is heavy' },
  { ref: parseRefKey('MAT 11:28'), reason: 'Rest for when you are worn out' },
].map((recommendation) => ({ ...recommendation, isModelWritten: true }));

export const MODEL_DAILY_REF = parseRefKey('ISA 41:10');

export const MODEL_TEXTS = {
  story:
    'Amara walked to the harbor before dawn.\n\n{{verse}}\n\nShe stayed until the boats came in.',
  study: [
    '# Context',
    'These words were written to people far from home.',
    '# Meaning',
    'The promise is presence, not an easy road.',
    '# Questions',
    '- Where do you need strength today?',
    '- Who could you ask for help?',
  ].join('\n'),
  prayer: [
    '1. Take a slow breath.',
    '2. Lord, here is what I am carrying.',
    '3. Help me to rest in your care. Amen.',
  ].join('\n'),
};

/** Gives every pending row the fake model's result. */
export function finishJobs(rows: ReturnType<typeof createServerRows>, isModelFailing: boolean) {
  const state = isModelFailing ? 'failed' : 'ready';
  for (const entry of rows.listRows('entries').filter((row) => row.recState === 'pending')) {
    const recommendations = isModelFailing ? [] : MODEL_RECOMMENDATIONS;
    rows.storeRow('entries', { ...entry, recState: state, recommendations });
  }
  for (const row of rows.listRows('generatedTexts').filter((row) => row.state === 'pending')) {
    const text = isModelFailing ? null : MODEL_TEXTS[row.kind];
    rows.storeRow('generatedTexts', { ...row, state, text });
  }
  // A daily verse never fails, because the real server falls back to the matcher.
  for (const row of rows.listRows('dailyVerses').filter((row) => row.state === 'pending')) {
    rows.storeRow('dailyVerses', { ...row, state: 'ready', ref: MODEL_DAILY_REF });
  }
}
