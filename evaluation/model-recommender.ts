import { RECOMMENDATION_COUNT } from '@faith-journal/domain/entries/recommendation';
import type { TextModel } from '../server/src/ports/text-model';
import type { ModelCaller } from '../server/src/services/model-caller';
import { requestPassages } from '../server/src/services/request-passages';
import type { Recommender } from './score-recommendations';

/**
 * Returns the model's passages that pass the server's checks, with none added by the matcher.
 * Rejects when a call fails, so that a partial run is never reported as a score.
 */
export function createModelRecommender(textModel: TextModel): Recommender {
  const callModel: ModelCaller = async (call) => ({
    status: 'succeeded',
    output: await call(textModel),
  });

  return async (reflection) => {
    const passages = await requestPassages(callModel, {
      reflection,
      denylistReflection: reflection,
      recentRefs: [],
      passageCount: RECOMMENDATION_COUNT,
    });
    return passages ?? [];
  };
}
