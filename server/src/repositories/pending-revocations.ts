import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@faith-journal/domain/calendar/local-date';
import { eq, lte } from 'drizzle-orm';
import type { Connection, Database } from '../database/database';
import { decryptJson, encryptJson } from '../database/encryption';
import { pendingRevocations } from '../database/schema';
import type { Grant } from '../ports/identity-provider';
import { GrantSchema } from './users';

const RETENTION_MS = 7 * DAY_MS;

export interface PendingRevocation {
  id: string;
  grant: Grant;
}

/** Encrypts grant with the master key, because the user's data key is deleted with the account. */
export async function insertPendingRevocation(
  { connection, masterKey }: Database,
  grant: Grant,
  currentTime: Date,
): Promise<PendingRevocation> {
  const id = randomUUID();
  await connection.insert(pendingRevocations).values({
    id,
    encryptedGrant: encryptJson(masterKey, grant),
    expiresAt: new Date(currentTime.getTime() + RETENTION_MS),
  });
  return { id, grant };
}

export async function listPendingRevocations({
  connection,
  masterKey,
}: Database): Promise<PendingRevocation[]> {
  const rows = await connection.select().from(pendingRevocations);
  return rows.map(({ id, encryptedGrant }) => ({
    id,
    grant: decryptJson(masterKey, encryptedGrant, GrantSchema),
  }));
}

export async function deletePendingRevocation(connection: Connection, id: string): Promise<void> {
  await connection.delete(pendingRevocations).where(eq(pendingRevocations.id, id));
}

export async function deleteExpiredRevocations(
  connection: Connection,
  currentTime: Date,
): Promise<void> {
  await connection.delete(pendingRevocations).where(lte(pendingRevocations.expiresAt, currentTime));
}
