import { LocalDateSchema } from '@faith-journal/domain/calendar/local-date';
import * as v from 'valibot';
import { ensureDailyVerse } from '../services/daily-verses';
import { createRouter, userProcedure } from './trpc';

export const dailyVersesRouter = createRouter({
  ensure: userProcedure
    .input(v.object({ localDate: LocalDateSchema }))
    .mutation(({ ctx, input }) => {
      const now = ctx.dependencies.clock.getCurrentTime();
      return ctx.runWrite((transaction) => ensureDailyVerse(transaction, input.localDate, now));
    }),
});
