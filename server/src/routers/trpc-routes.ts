import rateLimit from '@fastify/rate-limit';
import { fastifyTRPCPlugin, type FastifyTRPCPluginOptions } from '@trpc/server/adapters/fastify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../services/api-error';
import type { ServerDependencies } from '../services/server-dependencies';
import { appRouter, type AppRouter } from './app-router';

/** Each instance counts on its own. */
export interface RateLimits {
  userRequestsPerMinute: number;
  /** Applies to each client address, for each step of signing in. */
  signInsPerMinute: number;
}

type RateLimiter = (request: FastifyRequest, key: string) => Promise<void>;

// The plugin derives its key from the request alone, so a decorator carries the key to it.
const KEY_DECORATOR = 'rateLimitKey';

function createRateLimiter(server: FastifyInstance, requestsPerMinute: number): RateLimiter {
  const countRequest = server.createRateLimit({
    max: requestsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.getDecorator<string>(KEY_DECORATOR),
  });
  return async (request, key) => {
    request.setDecorator(KEY_DECORATOR, key);
    const result = await countRequest(request);
    if (!result.isAllowed && result.isExceeded) {
      throw new ApiError(
        'TOO_MANY_REQUESTS',
        `The limit is ${requestsPerMinute} requests a minute. Retry in ${result.ttlInSeconds} s`,
      );
    }
  };
}

export async function registerTrpcRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  rateLimits: RateLimits,
): Promise<void> {
  await server.register(rateLimit, { global: false });
  server.decorateRequest(KEY_DECORATOR, '');
  const limitUserRequests = createRateLimiter(server, rateLimits.userRequestsPerMinute);
  const limitSignIns = createRateLimiter(server, rateLimits.signInsPerMinute);

  const trpcOptions: FastifyTRPCPluginOptions<AppRouter>['trpcOptions'] = {
    router: appRouter,
    // A batch would count once against the rate limit.
    allowBatching: false,
    createContext: ({ req: request }) => ({
      dependencies,
      sessionToken: request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
      enforceSignInRateLimit: (path) => limitSignIns(request, `${path} ${request.ip}`),
      enforceUserRateLimit: (userId) => limitUserRequests(request, userId),
    }),
    onError: ({ error, path }) => {
      if (error.code !== 'INTERNAL_SERVER_ERROR') return;
      dependencies.logger.error({ error: error.cause ?? error, path }, 'Procedure failed');
    },
  };
  await server.register(fastifyTRPCPlugin, { prefix: '/trpc', trpcOptions });
}
