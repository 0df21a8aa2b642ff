import type { AppRouter } from '@faith-journal/server/app-router';
import { isTRPCClientError } from '@trpc/client';

export type ApiFailure =
  /** No API response arrived: no connection, a timeout, or a proxy's error page. */
  | 'offline'
  /** The server refused this input, and would refuse it again. */
  | 'rejected'
  | 'sessionExpired'
  | 'accountDeleted'
  | 'epochMismatch'
  /** Any other error, such as a server fault, a rate limit or a failed storage write. */
  | 'transient';

const REJECTION_CODES = ['BAD_REQUEST', 'PAYLOAD_TOO_LARGE'];

export function classifyError(error: unknown): ApiFailure {
  if (!isTRPCClientError<AppRouter>(error)) return 'transient';
  if (!error.data) return 'offline';
  const { code, reason } = error.data;
  if (reason === 'ACCOUNT_DELETED') return 'accountDeleted';
  if (reason === 'SYNC_EPOCH_MISMATCH') return 'epochMismatch';
  if (code === 'UNAUTHORIZED') return 'sessionExpired';
  return REJECTION_CODES.includes(code) ? 'rejected' : 'transient';
}

export function isRejection(error: unknown): error is Error {
  return classifyError(error) === 'rejected';
}
