import { setTimeout } from 'node:timers/promises';
import { matchPassages } from '@faith-journal/domain/passages/match-passages';
import type { TextModel } from '../src/ports/text-model';
import { buildSampleText } from './sample-generated-text';

/** Long enough for the app's loading states to be visible. */
const RESPONSE_DELAY_MS = 700;

export function createFakeTextModel(): TextModel {
  return {
    async recommendVerses({ reflection, excludedRefs }) {
      await setTimeout(RESPONSE_DELAY_MS);
      return matchPassages(reflection, excludedRefs).map(({ ref, reason }) => ({ ...ref, reason }));
    },
    async generateText(request) {
      await setTimeout(RESPONSE_DELAY_MS);
      return buildSampleText(request);
    },
  };
}
