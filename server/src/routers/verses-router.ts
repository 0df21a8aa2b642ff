import {
  LICENSED_TRANSLATIONS,
  LicensedTranslationSchema,
} from '@faith-journal/domain/bible/translations';
import { VerseRefSchema } from '@faith-journal/domain/bible/verse-ref';
import * as v from 'valibot';
import { getLicensedText } from '../services/verse-texts';
import { createRouter, userProcedure } from './trpc';

export const versesRouter = createRouter({
  getText: userProcedure
    .input(v.object({ ref: VerseRefSchema, translation: LicensedTranslationSchema }))
    .query(({ ctx, input }) => getLicensedText(ctx.dependencies, input)),

  listTranslations: userProcedure.query(({ ctx }) =>
    LICENSED_TRANSLATIONS.filter((translation) => ctx.dependencies.verseSources[translation]),
  ),
});
