import * as v from 'valibot';
import { RECOMMEND_VERSES_TASK } from '../services/entries';
import { buildRecommendations } from '../services/recommendations';
import type { Task } from './task';

const PayloadSchema = v.object({ userId: v.string(), entryId: v.string() });

export const recommendVersesTask: Task = {
  name: RECOMMEND_VERSES_TASK,
  runner: 'interactive',
  run(dependencies, payload) {
    const { userId, entryId } = v.parse(PayloadSchema, payload);
    return buildRecommendations(dependencies, userId, entryId);
  },
};
