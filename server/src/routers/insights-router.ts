import { LocalDateSchema } from '@faith-journal/domain/calendar/local-date';
import { INSIGHTS_RANGES } from '@faith-journal/domain/insights/calculate-insights';
import * as v from 'valibot';
import { getInsights } from '../services/insights';
import { createRouter, userProcedure } from './trpc';

const RangeSchema = v.picklist(INSIGHTS_RANGES, `must be one of ${INSIGHTS_RANGES.join(', ')}`);

export const insightsRouter = createRouter({
  range: userProcedure
    .input(v.object({ days: RangeSchema, today: LocalDateSchema }))
    .query(({ ctx, input }) => ctx.runRead((transaction) => getInsights(transaction, input))),
});
