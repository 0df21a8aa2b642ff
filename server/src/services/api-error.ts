import type { ApiErrorReason } from '@faith-journal/domain/sync/api-error-reason';
import { TRPCError, type TRPC_ERROR_CODE_KEY } from '@trpc/server';

/** The only error whose message reaches the client, so message must not contain user data. */
export class ApiError extends TRPCError {
  constructor(
    code: TRPC_ERROR_CODE_KEY,
    message: string,
    readonly reason?: ApiErrorReason,
  ) {
    super({ code, message });
  }
}
