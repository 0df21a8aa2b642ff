import { parseRefKey } from '@faith-journal/domain/bible/verse-ref';
import { GENERATED_TEXT_KINDS } from '@faith-journal/domain/verses/generated-text';
import { SETTING_COUNT } from '@faith-journal/domain/verses/story-settings';
import { describe, expect, it } from 'vitest';
import { buildSampleText } from '../../dev/sample-generated-text';
import { isValidGeneratedText } from '../../src/services/validate-generated-text';

const REF = parseRefKey('PSA 23:1');
const MOODS = [2, 5, 9, null];
const SETTING_INDEXES = Array.from({ length: SETTING_COUNT }, (_, index) => index);

describe('buildSampleText', () => {
  it.each(GENERATED_TEXT_KINDS)('labels a %s as a sample', (kind) => {
    expect(buildSampleText({ kind, ref: REF, mood: 5, settingIndex: 0 })).toMatch(/sample/i);
  });

  it.each(['study', 'prayer'] as const)('builds a valid %s', async (kind) => {
    const request = { kind, ref: REF, mood: 5, settingIndex: 0 };

    expect(await isValidGeneratedText(buildSampleText(request), request)).toBe(true);
  });

  it.each(SETTING_INDEXES)('builds a valid story for settingIndex %i', async (settingIndex) => {
    const mood = MOODS[settingIndex % MOODS.length];
    const request = { kind: 'story', ref: REF, mood, settingIndex } as const;

    expect(await isValidGeneratedText(buildSampleText(request), request)).toBe(true);
  });
});
