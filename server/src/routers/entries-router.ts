import {
  EntryRecordSchema,
  EntrySchema,
  EntryTombstoneSchema,
  type EntryRecord,
} from '@faith-journal/domain/entries/entry';
import { MAX_BATCH_RECORD_COUNT } from '@faith-journal/domain/sync/api-limits';
import { UuidSchema } from '@faith-journal/domain/sync/write-ids';
import * as v from 'valibot';
import { listRecentEntries } from '../repositories/entries';
import { getEntry, retryRecommendations, writeEntries } from '../services/entries';
import { createIntegerSchema } from './integer-schema';
import { createRouter, syncProcedure, userProcedure } from './trpc';

const MAX_RECENT_ENTRY_COUNT = 50;

function createWriteSchema<Write extends EntryRecord>(
  schema: v.GenericSchema<Write>,
): v.GenericSchema<Write> {
  return v.pipe(
    schema,
    v.check((write) => write.writeIds.includes(write.id), 'must have its id among its writeIds'),
  );
}

const BatchSchema = v.pipe(
  v.array(createWriteSchema(EntryRecordSchema), 'must be an array'),
  v.maxLength(MAX_BATCH_RECORD_COUNT, `must have at most ${MAX_BATCH_RECORD_COUNT} items`),
);

// The write IDs, not the procedure's name, determine whether a write creates or updates a row.
const writeEntryProcedure = syncProcedure
  .input(v.object({ entry: createWriteSchema(EntrySchema) }))
  .mutation(({ ctx, input }) =>
    ctx.runWrite((transaction) => writeEntries(transaction, [input.entry])),
  );

export const entriesRouter = createRouter({
  create: writeEntryProcedure,
  update: writeEntryProcedure,

  remove: syncProcedure
    .input(v.object({ tombstone: createWriteSchema(EntryTombstoneSchema) }))
    .mutation(({ ctx, input }) =>
      ctx.runWrite((transaction) => writeEntries(transaction, [input.tombstone])),
    ),

  createMany: syncProcedure
    .input(v.object({ records: BatchSchema }))
    .mutation(({ ctx, input }) =>
      ctx.runWrite((transaction) => writeEntries(transaction, input.records)),
    ),

  get: userProcedure
    .input(v.object({ id: UuidSchema }))
    .query(({ ctx, input }) => ctx.runRead((transaction) => getEntry(transaction, input.id))),

  recent: userProcedure
    .input(v.object({ limit: createIntegerSchema(1, MAX_RECENT_ENTRY_COUNT) }))
    .query(({ ctx, input }) =>
      ctx.runRead((transaction) => listRecentEntries(transaction, input.limit)),
    ),

  retryRecommendations: userProcedure
    .input(v.object({ id: UuidSchema }))
    .mutation(({ ctx, input }) =>
      ctx.runWrite((transaction) => retryRecommendations(transaction, input.id)),
    ),
});
