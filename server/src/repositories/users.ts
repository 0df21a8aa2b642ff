import { DEFAULT_SETTINGS, type Settings, type User } from '@faith-journal/domain/users/user';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import type { Connection, Database } from '../database/database';
import {
  decryptDataKey,
  decryptJson,
  encryptJson,
  generateEncryptedDataKey,
} from '../database/encryption';
import { users } from '../database/schema';
import type { WriteTransaction } from '../database/user-transaction';
import type { Grant } from '../ports/identity-provider';

export const GrantSchema = v.object({ clientId: v.string(), refreshToken: v.string() });

export async function insertUserIfMissing(
  { connection, masterKey }: Database,
  user: { id: string; timezone: string; createdAt: Date },
): Promise<void> {
  await connection
    .insert(users)
    .values({
      ...DEFAULT_SETTINGS,
      ...user,
      lastActiveAt: user.createdAt,
      encryptedDataKey: generateEncryptedDataKey(masterKey),
    })
    .onConflictDoNothing();
}

export async function updateLastActiveAt(
  connection: Connection,
  userId: string,
  lastActiveAt: Date,
): Promise<void> {
  await connection.update(users).set({ lastActiveAt }).where(eq(users.id, userId));
}

export async function updateSettings(
  { connection, user }: WriteTransaction,
  changes: Partial<Settings>,
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await connection.update(users).set(changes).where(eq(users.id, user.id));
  }
  return { ...user, ...changes };
}

export async function updateGrant(
  { connection, user, dataKey }: WriteTransaction,
  grant: Grant,
): Promise<void> {
  await connection
    .update(users)
    .set({ encryptedAppleGrant: encryptJson(dataKey, grant) })
    .where(eq(users.id, user.id));
}

/** Deletes the user and, by cascade, their rows. Returns their grant, if one was stored. */
export async function deleteUser(
  { connection, masterKey }: Database,
  userId: string,
): Promise<Grant | null> {
  const [row] = await connection.delete(users).where(eq(users.id, userId)).returning();
  if (!row?.encryptedAppleGrant) return null;
  const dataKey = decryptDataKey(masterKey, row.encryptedDataKey);
  return decryptJson(dataKey, row.encryptedAppleGrant, GrantSchema);
}

/** Throws when the master key is not the one that encrypted the existing users' data keys. */
export async function verifyMasterKey({
  connection,
  masterKey,
}: Pick<Database, 'connection' | 'masterKey'>): Promise<void> {
  const [row] = await connection.select().from(users).limit(1);
  try {
    if (row) decryptDataKey(masterKey, row.encryptedDataKey);
  } catch (cause) {
    throw new Error('DATA_ENCRYPTION_KEY is not the key that encrypted this database', { cause });
  }
}
