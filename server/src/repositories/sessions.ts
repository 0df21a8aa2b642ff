import { eq, lte, sql } from 'drizzle-orm';
import type { Connection } from '../database/database';
import { memoize } from '../database/memoize';
import { sessions } from '../database/schema';
import { generateToken, hashToken } from './token';

const getSessionStatement = memoize((connection: Connection) =>
  connection
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

/** Returns the session's token. Only its hash is stored. */
export async function insertSession(
  connection: Connection,
  userId: string,
  expiresAt: Date,
): Promise<string> {
  const token = generateToken();
  await connection.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

export async function findSession(
  connection: Connection,
  token: string,
): Promise<{ userId: string | null; expiresAt: Date } | undefined> {
  const [session] = await getSessionStatement(connection).execute({ tokenHash: hashToken(token) });
  return session;
}

export async function updateSessionExpiry(
  connection: Connection,
  token: string,
  expiresAt: Date,
): Promise<void> {
  await connection
    .update(sessions)
    .set({ expiresAt })
    .where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteSession(connection: Connection, token: string): Promise<void> {
  await connection.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteUserSessions(connection: Connection, userId: string): Promise<void> {
  await connection.delete(sessions).where(eq(sessions.userId, userId));
}

export async function deleteExpiredSessions(
  connection: Connection,
  currentTime: Date,
): Promise<void> {
  await connection.delete(sessions).where(lte(sessions.expiresAt, currentTime));
}
