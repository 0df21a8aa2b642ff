import { deleteUserJobs } from '../repositories/job-queue';
import {
  deletePendingRevocation,
  insertPendingRevocation,
  listPendingRevocations,
  type PendingRevocation,
} from '../repositories/pending-revocations';
import { deleteUserSessions } from '../repositories/sessions';
import { deleteUser } from '../repositories/users';
import { ApiError } from './api-error';
import type { ServerDependencies } from './server-dependencies';

/** After a failure the revocation stays pending, for retryRevocations. */
async function attemptRevocation(
  { database, identityProvider, logger }: ServerDependencies,
  { id, grant }: PendingRevocation,
): Promise<void> {
  try {
    await identityProvider.revokeGrant(grant);
    await deletePendingRevocation(database.connection, id);
  } catch (error) {
    logger.error({ error }, 'Grant revocation failed');
  }
}

export async function retryRevocations(dependencies: ServerDependencies): Promise<void> {
  for (const revocation of await listPendingRevocations(dependencies.database)) {
    await attemptRevocation(dependencies, revocation);
  }
}

/** Deletes the user's rows first, so an outage at Apple cannot prevent the deletion. */
export async function deleteAccount(
  dependencies: ServerDependencies,
  userId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const revocation = await database.connection.transaction(async (connection) => {
    const transaction = { ...database, connection };
    const grant = await deleteUser(transaction, userId);
    await deleteUserJobs(connection, userId);
    return grant && insertPendingRevocation(transaction, grant, clock.getCurrentTime());
  });
  if (revocation) await attemptRevocation(dependencies, revocation);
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
