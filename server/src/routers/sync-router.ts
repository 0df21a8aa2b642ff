import { MAX_PULL_ROW_COUNT } from '@faith-journal/domain/sync/api-limits';
import * as v from 'valibot';
import { getSyncEpoch } from '../repositories/sync-state';
import { pullChanges } from '../services/pull-changes';
import { createIntegerSchema } from './integer-schema';
import { createRouter, syncProcedure, userProcedure } from './trpc';

const PullRequestSchema = v.object({
  cursor: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  limit: v.optional(createIntegerSchema(1, MAX_PULL_ROW_COUNT), MAX_PULL_ROW_COUNT),
});

export const syncRouter = createRouter({
  getEpoch: userProcedure.query(async ({ ctx }) => ({
    syncEpoch: await getSyncEpoch(ctx.dependencies.database.connection),
  })),

  pullChanges: syncProcedure
    .input(PullRequestSchema)
    .query(({ ctx, input }) =>
      ctx.runRead((transaction) => pullChanges(transaction, input.cursor, input.limit)),
    ),
});
