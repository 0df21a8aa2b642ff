import helmet from '@fastify/helmet';
import { MAX_REQUEST_BODY_BYTES } from '@faith-journal/domain/sync/api-limits';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
} from 'fastify';
import { getSyncEpoch } from './repositories/sync-state';
import { registerAppleRoutes } from './routers/apple-routes';
import { formatError } from './routers/format-error';
import { registerRateLimiters, type RateLimits } from './routers/rate-limiters';
import { registerTrpcRoutes } from './routers/trpc-routes';
import { ApiError } from './services/api-error';
import type { ServerDependencies } from './services/server-dependencies';

const DEFAULT_RATE_LIMITS: RateLimits = {
  userRequestsPerMinute: 600,
  signInsPerMinute: 30,
  notificationsPerMinute: 3000,
};
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerOptions {
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  trustProxy?: string;
  rateLimits?: Partial<RateLimits>;
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `body must have at most ${MAX_REQUEST_BODY_BYTES} bytes`,
    );
  }
  if (statusCode < 500) return new ApiError('BAD_REQUEST', 'The request is malformed');
  return new ApiError('INTERNAL_SERVER_ERROR', 'INTERNAL_SERVER_ERROR');
}

/** Returns the HTTP server, not yet listening. Jobs run separately: see startJobRunners. */
export async function createServer(
  dependencies: ServerDependencies,
  { trustProxy, rateLimits }: ServerOptions = {},
): Promise<FastifyInstance> {
  const logger: FastifyBaseLogger = dependencies.logger;
  const server = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
  });

  // Errors outside a procedure get tRPC's shape too, so the client parses one format.
  server.setErrorHandler<FastifyError | ApiError>((error, _request, reply) => {
    const shape = formatError(convertToApiError(error));
    if (shape.data.httpStatus >= 500) logger.error({ error }, 'Request failed');
    return reply.code(shape.data.httpStatus).send({ error: shape });
  });
  server.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND', 'The path names no route');
  });

  await server.register(helmet);
  const rateLimiters = await registerRateLimiters(server, {
    ...DEFAULT_RATE_LIMITS,
    ...rateLimits,
  });
  await registerTrpcRoutes(server, dependencies, rateLimiters);
  await registerAppleRoutes(server, dependencies, rateLimiters);

  server.get('/health', async (_request, reply) => {
    try {
      await getSyncEpoch(dependencies.database.connection);
      return { status: 'ok' };
    } catch (error) {
      logger.error({ error }, 'Health check failed');
      return reply.code(503).send({ status: 'unavailable' });
    }
  });
  return server;
}
