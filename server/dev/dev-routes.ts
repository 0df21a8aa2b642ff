import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { ApiError } from '../src/services/api-error';
import type { MockAppleServer } from './mock-apple-server';
import type { SwitchableTextModel } from './switchable-text-model';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_MAX_AGE_SECONDS = 600;

const IdentityTokenRequestSchema = v.object({ userId: v.string(), nonce: v.string() });
const ModelStateSchema = v.object({ isFailing: v.boolean() });

export async function registerDevRoutes(
  server: FastifyInstance,
  apple: MockAppleServer,
  textModel: SwitchableTextModel,
): Promise<void> {
  await server.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });

  server.post('/dev/identity-token', async ({ body }) => {
    if (!v.is(IdentityTokenRequestSchema, body)) {
      throw new ApiError('BAD_REQUEST', 'userId and nonce must be strings');
    }
    return { identityToken: await apple.signToken({ sub: body.userId, nonce: body.nonce }) };
  });

  server.get('/dev/model', () => ({ isFailing: textModel.isFailing }));

  server.post('/dev/model', ({ body }) => {
    if (!v.is(ModelStateSchema, body))
      throw new ApiError('BAD_REQUEST', 'isFailing must be a boolean');
    textModel.isFailing = body.isFailing;
    return { isFailing: textModel.isFailing };
  });
}
