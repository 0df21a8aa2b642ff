import { UserSchema } from '@faith-journal/domain/users/user';
import * as v from 'valibot';
import type { SecretStore } from '../ports/secret-store';
import { parseJson } from './parse-json';

const SECRET_NAME = 'session';

const SavedSessionSchema = v.object({
  /** Null once the session has expired. */
  token: v.nullable(v.string()),
  user: UserSchema,
});
export type SavedSession = v.InferOutput<typeof SavedSessionSchema>;

export async function readSavedSession(
  secretStore: SecretStore,
): Promise<SavedSession | undefined> {
  const json = await secretStore.getSecret(SECRET_NAME);
  return json === null ? undefined : parseJson(SavedSessionSchema, json);
}

export function writeSavedSession(secretStore: SecretStore, session: SavedSession): Promise<void> {
  return secretStore.setSecret(SECRET_NAME, JSON.stringify(v.parse(SavedSessionSchema, session)));
}

export function deleteSavedSession(secretStore: SecretStore): Promise<void> {
  return secretStore.deleteSecret(SECRET_NAME);
}
