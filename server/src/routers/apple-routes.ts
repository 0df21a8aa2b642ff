import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as v from 'valibot';
import { handleIdentityNotification } from '../services/accounts';
import { ApiError } from '../services/api-error';
import type { ServerDependencies } from '../services/server-dependencies';
import { handleWebCallback, type CallbackResult } from '../services/web-sign-in';
import type { RateLimiters } from './rate-limiters';

const APP_SIGN_IN_URL = 'faithmoodjournal://sign-in';

/** A repeated field is parsed as an array. Its form then counts as empty, and the sign-in fails. */
const CallbackFormSchema = v.fallback(v.record(v.string(), v.string()), {});
const NotificationSchema = v.object({ payload: v.string() });

function redirectToApp(reply: FastifyReply, result: CallbackResult): FastifyReply {
  return reply.redirect(`${APP_SIGN_IN_URL}?${new URLSearchParams(result).toString()}`, 303);
}

export async function registerAppleRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
  { limitSignIns, limitNotifications }: RateLimiters,
): Promise<void> {
  await server.register(formBody);

  server.post('/apple/callback', {
    onRequest: (request) => limitSignIns(request, `callback ${request.ip}`),
    // A refused request also returns the browser to the app, instead of showing it JSON.
    errorHandler: (_error, _request, reply) => {
      redirectToApp(reply, { error: 'failed' });
    },
    handler: async ({ body }, reply) => {
      const result = await handleWebCallback(dependencies, v.parse(CallbackFormSchema, body));
      return redirectToApp(reply, result);
    },
  });

  server.post('/apple/notifications', {
    onRequest: (request) => limitNotifications(request, request.ip),
    handler: async ({ body }, reply) => {
      if (!v.is(NotificationSchema, body)) throw new ApiError('BAD_REQUEST', 'payload is required');
      await handleIdentityNotification(dependencies, body.payload);
      return reply.send();
    },
  });
}
