import { UuidSchema } from '@faith-journal/domain/sync/write-ids';
import { initTRPC } from '@trpc/server';
import * as v from 'valibot';
import {
  runReadTransaction,
  runWriteTransaction,
  UserNotFoundError,
  type UserTransaction,
  type WriteTransaction,
} from '../database/user-transaction';
import { ApiError } from '../services/api-error';
import type { ServerDependencies } from '../services/server-dependencies';
import { authenticateSession } from '../services/sessions';
import { formatError } from './format-error';

interface RequestContext {
  dependencies: ServerDependencies;
  /** Empty when the request has no bearer token. */
  sessionToken: string;
  /** Each counts the request, and rejects with TOO_MANY_REQUESTS above its limit. */
  enforceSignInRateLimit: (procedurePath: string) => Promise<void>;
  enforceUserRateLimit: (userId: string) => Promise<void>;
}

type TransactionRunner<Transaction> = <Result>(
  callback: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

const trpc = initTRPC
  .context<RequestContext>()
  .create({ errorFormatter: ({ error }) => formatError(error) });

export const createRouter = trpc.router;

/** Needs no session. */
export const signInProcedure = trpc.procedure.use(async ({ ctx, path, next }) => {
  await ctx.enforceSignInRateLimit(path);
  return next();
});

/** Needs a session. Adds `userId` and the user's transaction runners to the context. */
export const userProcedure = trpc.procedure
  .use(async ({ next }) => {
    const result = await next();
    if (!result.ok && result.error.cause instanceof UserNotFoundError) {
      throw new ApiError('UNAUTHORIZED', 'The account was deleted', 'ACCOUNT_DELETED');
    }
    return result;
  })
  .use(async ({ ctx, next }) => {
    const { database } = ctx.dependencies;
    const userId = await authenticateSession(ctx.dependencies, ctx.sessionToken);
    await ctx.enforceUserRateLimit(userId);
    const runRead: TransactionRunner<UserTransaction> = (callback) =>
      runReadTransaction(database, userId, callback);
    const runWrite: TransactionRunner<WriteTransaction> = (callback) =>
      runWriteTransaction(database, userId, callback);
    return next({ ctx: { userId, runRead, runWrite } });
  });

function requireSyncEpoch<Transaction extends UserTransaction>(
  syncEpoch: string,
  runTransaction: TransactionRunner<Transaction>,
): TransactionRunner<Transaction> {
  return (callback) =>
    runTransaction((transaction) => {
      if (transaction.syncEpoch !== syncEpoch) {
        throw new ApiError('PRECONDITION_FAILED', 'syncEpoch is outdated', 'SYNC_EPOCH_MISMATCH');
      }
      return callback(transaction);
    });
}

/** A userProcedure whose input has `syncEpoch`. Its transactions refuse an outdated epoch. */
export const syncProcedure = userProcedure
  .input(v.object({ syncEpoch: UuidSchema }))
  .use(({ ctx, input, next }) =>
    next({
      ctx: {
        runRead: requireSyncEpoch(input.syncEpoch, ctx.runRead),
        runWrite: requireSyncEpoch(input.syncEpoch, ctx.runWrite),
      },
    }),
  );
