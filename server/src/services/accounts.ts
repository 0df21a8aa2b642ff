import { deleteUserJobs } from '../repositories/job-queue';
import { deleteUserSessions } from '../repositories/sessions';
import { deleteUser } from '../repositories/users';
import { ApiError } from './api-error';
import type { ServerDependencies } from './server-dependencies';

/** Deletes the user's rows first, so an outage at Apple cannot prevent the deletion. */
export async function deleteAccount(
  { database, identityProvider, logger }: ServerDependencies,
  userId: string,
): Promise<void> {
  const grant = await deleteUser(database, userId);
  await deleteUserJobs(database.connection, userId);
  if (!grant) return;
  try {
    await identityProvider.revokeGrant(grant);
  } catch (error) {
    logger.error({ error }, 'Grant revocation failed');
  }
}

export async function handleIdentityNotification(
  dependencies: ServerDependencies,
  payload: string,
): Promise<void> {
  const { database, identityProvider } = dependencies;
  const event = await identityProvider.verifyNotification(payload);
  if (!event) throw new ApiError('UNAUTHORIZED', 'payload is not a valid notification');

  // After revoking consent, the user can sign in again and find their journal.
  if (event.type === 'consentRevoked') await deleteUserSessions(database.connection, event.userId);
  if (event.type === 'accountDeleted') await deleteAccount(dependencies, event.userId);
}
