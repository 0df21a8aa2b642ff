import { eq, lte } from 'drizzle-orm';
import * as v from 'valibot';
import type { Connection, Database } from '../database/database';
import { decryptJson, encryptJson } from '../database/encryption';
import { signInTokens } from '../database/schema';
import { generateToken, hashToken } from './token';
import { GrantSchema } from './users';

const PayloadSchema = v.variant('type', [
  v.object({ type: v.literal('nonce') }),
  v.object({ type: v.literal('webState'), codeChallenge: v.string(), nonce: v.string() }),
  v.object({
    type: v.literal('webCode'),
    codeChallenge: v.string(),
    userId: v.string(),
    grant: GrantSchema,
  }),
]);
type Payload = v.InferOutput<typeof PayloadSchema>;

const LIFETIMES_MS: Record<Payload['type'], number> = {
  nonce: 600_000,
  webState: 600_000,
  webCode: 60_000,
};

/** Returns a random single-use token that stands for payload. Only its hash is stored. */
export async function insertSignInToken(
  { connection, masterKey }: Database,
  payload: Payload,
  currentTime: Date,
): Promise<string> {
  const token = generateToken();
  await connection.insert(signInTokens).values({
    tokenHash: hashToken(token),
    encryptedPayload: encryptJson(masterKey, payload),
    expiresAt: new Date(currentTime.getTime() + LIFETIMES_MS[payload.type]),
  });
  return token;
}

/** Returns undefined when token is unknown, already consumed or expired. */
export async function consumeSignInToken(
  { connection, masterKey }: Database,
  token: string,
  currentTime: Date,
): Promise<Payload | undefined> {
  const [row] = await connection
    .delete(signInTokens)
    .where(eq(signInTokens.tokenHash, hashToken(token)))
    .returning();
  if (!row || row.expiresAt <= currentTime) return undefined;
  return decryptJson(masterKey, row.encryptedPayload, PayloadSchema);
}

export async function deleteExpiredSignInTokens(
  connection: Connection,
  currentTime: Date,
): Promise<void> {
  await connection.delete(signInTokens).where(lte(signInTokens.expiresAt, currentTime));
}
