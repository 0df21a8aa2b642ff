import { GeneratedTextKeySchema } from '@faith-journal/domain/verses/generated-text';
import {
  ensureGeneratedText,
  reportGeneratedText,
  retryGeneratedText,
} from '../services/generated-texts';
import { createRouter, userProcedure } from './trpc';

const generatedTextProcedure = userProcedure.input(GeneratedTextKeySchema);

export const generatedTextsRouter = createRouter({
  ensure: generatedTextProcedure.mutation(({ ctx, input }) =>
    ctx.runWrite((transaction) => ensureGeneratedText(transaction, input)),
  ),

  retry: generatedTextProcedure.mutation(({ ctx, input }) =>
    ctx.runWrite((transaction) => retryGeneratedText(transaction, input)),
  ),

  report: generatedTextProcedure.mutation(({ ctx, input }) => {
    const now = ctx.dependencies.clock.getCurrentTime();
    return ctx.runWrite((transaction) => reportGeneratedText(transaction, input, now));
  }),
});
