import {
  GeneratedTextSchema,
  type GeneratedText,
} from '@faith-journal/domain/verses/generated-text';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';
import type { Database } from '../database/database';
import { decryptDataKey, decryptJson, encryptJson } from '../database/encryption';
import { generatedTextReports, users } from '../database/schema';
import type { WriteTransaction } from '../database/user-transaction';

const ContentSchema = v.pick(GeneratedTextSchema, ['ref', 'text']);

type GeneratedTextReport = Pick<GeneratedText, 'kind' | 'ref' | 'text'> & { reportedAt: Date };

export async function insertGeneratedTextReport(
  { connection, user, dataKey }: WriteTransaction,
  { localDate, ref, kind, text }: GeneratedText,
  reportedAt: Date,
): Promise<void> {
  await connection.insert(generatedTextReports).values({
    userId: user.id,
    localDate,
    kind,
    encryptedContent: encryptJson(dataKey, { ref, text }),
    reportedAt,
  });
}

/** Returns the reports of all users, oldest first, without any user's ID. */
export async function listGeneratedTextReports({
  connection,
  masterKey,
}: Pick<Database, 'connection' | 'masterKey'>): Promise<GeneratedTextReport[]> {
  const rows = await connection
    .select({
      reportedAt: generatedTextReports.reportedAt,
      kind: generatedTextReports.kind,
      encryptedContent: generatedTextReports.encryptedContent,
      encryptedDataKey: users.encryptedDataKey,
    })
    .from(generatedTextReports)
    .innerJoin(users, eq(users.id, generatedTextReports.userId))
    .orderBy(generatedTextReports.reportedAt);
  return rows.map(({ reportedAt, kind, encryptedContent, encryptedDataKey }) => ({
    reportedAt,
    kind,
    ...decryptJson(decryptDataKey(masterKey, encryptedDataKey), encryptedContent, ContentSchema),
  }));
}
