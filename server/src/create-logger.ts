import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  status?: unknown;
  stackFrames?: string[];
  cause?: SerializedError;
}

/** Omits the message: Drizzle, PostgreSQL, valibot and JSON.parse all quote their input in it. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stackFrames: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the key `error`, with a constant message. Fastify uses `err` and `req`. */
export function createLogger(destination: DestinationStream): Logger {
  const serializers = {
    error: serializeError,
    err: serializeError,
    // The query string of a tRPC query holds its input.
    req: ({ method, url }: { method: string; url: string }) => ({
      method,
      path: url.split('?')[0],
    }),
  };
  return pino({ serializers }, destination);
}
