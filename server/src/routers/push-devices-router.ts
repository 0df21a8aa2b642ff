import { UuidSchema } from '@faith-journal/domain/sync/write-ids';
import * as v from 'valibot';
import { upsertPushDevice } from '../repositories/push-devices';
import { createRouter, userProcedure } from './trpc';

export const pushDevicesRouter = createRouter({
  update: userProcedure
    .input(v.object({ deviceId: UuidSchema, enabled: v.boolean('must be a boolean') }))
    .mutation(({ ctx, input }) =>
      ctx.runWrite((transaction) => upsertPushDevice(transaction, input)),
    ),
});
