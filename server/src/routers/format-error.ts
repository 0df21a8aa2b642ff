import type { ApiErrorReason } from '@faith-journal/domain/sync/api-error-reason';
import { StandardSchemaV1Error, type TRPCError } from '@trpc/server';
import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import { TRPC_ERROR_CODES_BY_KEY, type TRPCErrorShape } from '@trpc/server/rpc';
import { ApiError } from '../services/api-error';

type ValidationIssue = StandardSchemaV1Error['issues'][number];
type ErrorShape = TRPCErrorShape<{
  code: TRPCError['code'];
  httpStatus: number;
  reason?: ApiErrorReason;
}>;

function formatIssue({ path = [], message }: ValidationIssue): string {
  const keys = path.map((segment) => (typeof segment === 'object' ? segment.key : segment));
  const fieldPath = keys.map(String).join('.') || 'input';
  // valibot's default messages start with "Invalid" and quote the input.
  if (message.startsWith('Invalid key')) return `${fieldPath} is required`;
  if (message.startsWith('Invalid')) return `${fieldPath} has an invalid type or value`;
  return `${fieldPath} ${message}`;
}

function getPublicMessage(error: TRPCError): string {
  if (error instanceof ApiError) return error.message;
  const issue = error.cause instanceof StandardSchemaV1Error ? error.cause.issues[0] : undefined;
  return issue ? formatIssue(issue) : error.code;
}

/** Replaces tRPC's default shape, which exposes the message and the stack of an internal error. */
export function formatError(error: TRPCError): ErrorShape {
  return {
    code: TRPC_ERROR_CODES_BY_KEY[error.code],
    message: getPublicMessage(error),
    data: {
      code: error.code,
      httpStatus: getHTTPStatusCodeFromError(error),
      reason: error instanceof ApiError ? error.reason : undefined,
    },
  };
}
