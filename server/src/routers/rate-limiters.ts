import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../services/api-error';

/** Each instance counts on its own. */
export interface RateLimits {
  userRequestsPerMinute: number;
  /** Applies to each client address, for each step of signing in. */
  signInsPerMinute: number;
  /** Applies to each client address. Apple sends the events of all users from a few addresses. */
  notificationsPerMinute: number;
}

/** Counts request under key, and rejects with TOO_MANY_REQUESTS above the limit. */
type RateLimiter = (request: FastifyRequest, key: string) => Promise<void>;

export interface RateLimiters {
  limitUserRequests: RateLimiter;
  limitSignIns: RateLimiter;
  limitNotifications: RateLimiter;
}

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

export async function registerRateLimiters(
  server: FastifyInstance,
  rateLimits: RateLimits,
): Promise<RateLimiters> {
  await server.register(rateLimit, { global: false });
  server.decorateRequest(KEY_DECORATOR, '');
  return {
    limitUserRequests: createRateLimiter(server, rateLimits.userRequestsPerMinute),
    limitSignIns: createRateLimiter(server, rateLimits.signInsPerMinute),
    limitNotifications: createRateLimiter(server, rateLimits.notificationsPerMinute),
  };
}
