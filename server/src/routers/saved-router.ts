import { SavedVerseRecordSchema } from '@faith-journal/domain/verses/saved-verse';
import * as v from 'valibot';
import { writeSavedVerse } from '../services/saved-verses';
import { createRouter, syncProcedure } from './trpc';

export const savedRouter = createRouter({
  toggle: syncProcedure
    .input(v.object({ record: SavedVerseRecordSchema }))
    .mutation(({ ctx, input }) =>
      ctx.runWrite((transaction) => writeSavedVerse(transaction, input.record)),
    ),
});
