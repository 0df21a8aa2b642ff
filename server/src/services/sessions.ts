import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import type { User } from '@faith-journal/domain/users/user';
import { runWriteTransaction, UserNotFoundError } from '../database/user-transaction';
import type { Grant } from '../ports/identity-provider';
import { findSession, insertSession, updateSessionExpiry } from '../repositories/sessions';
import { insertUserIfMissing, updateGrant, updateLastActiveAt } from '../repositories/users';
import { ApiError } from './api-error';
import type { ServerDependencies } from './server-dependencies';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

export interface Session {
  token: string;
  user: User;
}

function calculateExpiry(currentTime: Date): Date {
  return new Date(currentTime.getTime() + SESSION_LIFETIME_MS);
}

/** Creates the user at their first sign-in. A null grant keeps the stored one. */
export async function createSession(
  { database, clock }: ServerDependencies,
  { userId, timezone, grant }: { userId: string; timezone: string; grant: Grant | null },
): Promise<Session> {
  const currentTime = clock.getCurrentTime();
  await insertUserIfMissing(database, { id: userId, timezone, createdAt: currentTime });
  await updateLastActiveAt(database.connection, userId, currentTime);
  const user = await runWriteTransaction(database, userId, async (transaction) => {
    if (grant) await updateGrant(transaction, grant);
    return transaction.user;
  });
  const token = await insertSession(database.connection, userId, calculateExpiry(currentTime));
  return { token, user };
}

/** Returns the session's user ID, and extends the session at most once a day. */
export async function authenticateSession(
  { database, clock }: ServerDependencies,
  token: string,
): Promise<string> {
  const currentTime = clock.getCurrentTime();
  const session = await findSession(database.connection, token);
  if (!session || session.expiresAt <= currentTime) {
    throw new ApiError('UNAUTHORIZED', 'The session token is missing, unknown or expired');
  }
  if (session.userId === null) throw new UserNotFoundError('The session has no user');

  const expiresAt = calculateExpiry(currentTime);
  if (expiresAt.getTime() - session.expiresAt.getTime() >= RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(database.connection, token, expiresAt);
    await updateLastActiveAt(database.connection, session.userId, currentTime);
  }
  return session.userId;
}
