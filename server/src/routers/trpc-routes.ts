import { fastifyTRPCPlugin, type FastifyTRPCPluginOptions } from '@trpc/server/adapters/fastify';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../services/server-dependencies';
import { appRouter, type AppRouter } from './app-router';
import type { RateLimiters } from './rate-limiters';

export async function registerTrpcRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  { limitUserRequests, limitSignIns }: RateLimiters,
): Promise<void> {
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
