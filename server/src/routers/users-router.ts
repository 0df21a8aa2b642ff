import { SettingsSchema } from '@faith-journal/domain/users/user';
import * as v from 'valibot';
import { updateSettings } from '../repositories/users';
import { deleteAccount } from '../services/accounts';
import { createRouter, userProcedure } from './trpc';

export const usersRouter = createRouter({
  updateSettings: userProcedure
    .input(v.partial(SettingsSchema))
    .mutation(({ ctx, input }) =>
      ctx.runWrite((transaction) => updateSettings(transaction, input)),
    ),

  deleteAccount: userProcedure.mutation(({ ctx }) => deleteAccount(ctx.dependencies, ctx.userId)),
});
