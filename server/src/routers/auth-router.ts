import { TimeZoneSchema } from '@faith-journal/domain/calendar/time-zone';
import * as v from 'valibot';
import { deleteSession } from '../repositories/sessions';
import { createNonce, signInWithApple } from '../services/native-sign-in';
import { redeemWebSignIn, startWebSignIn } from '../services/web-sign-in';
import { createRouter, signInProcedure, userProcedure } from './trpc';

const TokenSchema = v.string('must be a string');
const CodeChallengeSchema = v.pipe(
  TokenSchema,
  v.regex(/^[\w-]{43}$/, 'must be a SHA-256 hash in unpadded base64url'),
);

export const authRouter = createRouter({
  createNonce: signInProcedure.mutation(({ ctx }) => createNonce(ctx.dependencies)),

  signInWithApple: signInProcedure
    .input(
      v.object({
        identityToken: TokenSchema,
        authorizationCode: v.nullable(TokenSchema),
        nonce: TokenSchema,
        timezone: TimeZoneSchema,
      }),
    )
    .mutation(({ ctx, input }) => signInWithApple(ctx.dependencies, input)),

  startWebSignIn: signInProcedure
    .input(v.object({ codeChallenge: CodeChallengeSchema }))
    .mutation(({ ctx, input }) => startWebSignIn(ctx.dependencies, input.codeChallenge)),

  redeemWebSignIn: signInProcedure
    .input(v.object({ code: TokenSchema, codeVerifier: TokenSchema, timezone: TimeZoneSchema }))
    .mutation(({ ctx, input }) => redeemWebSignIn(ctx.dependencies, input)),

  signOut: userProcedure.mutation(({ ctx }) =>
    deleteSession(ctx.dependencies.database.connection, ctx.sessionToken),
  ),
});
