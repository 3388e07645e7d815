import { z } from 'zod';
import { requestCodeInput, verifyCodeInput } from '#rules/input/account.js';
import { done } from '#server/http/shapes.js';
import { userShape } from '#server/core/user-shapes.js';
import { findOrCreateUser, ownUser } from '#server/core/users.js';
import { redeemCode, sendCode } from './codes.js';
import { endSession, refreshSession, startSession } from '#server/core/sessions.js';

const config = { public: true };
const purpose = 'sign-in';
const refreshInput = z.object({ refreshToken: z.string().max(200) });

export default async function authRoutes(app) {
  const { context } = app;

  app.post(
    '/auth/request-code',
    {
      config,
      schema: {
        summary: 'Send a one-time code to a phone number or e-mail address',
        body: requestCodeInput,
        response: { 200: done },
      },
    },
    async ({ body, ip, language }) => {
      await sendCode(context, { identifier: body.identifier, purpose, ip, language });
      return { ok: true };
    },
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Sign in with the code. An account that is being deleted gets no tokens.',
        body: verifyCodeInput,
        response: {
          200: z.object({
            accessToken: z.string().nullable(),
            refreshToken: z.string().nullable(),
            user: userShape,
          }),
        },
      },
    },
    async ({ body, ip }) => {
      await redeemCode(context, { ...body, purpose, ip });
      const user = await findOrCreateUser(context, body.identifier);
      const tokens =
        user.status === 'active'
          ? await startSession(context, user.id)
          : { accessToken: null, refreshToken: null };
      return { ...tokens, user: await ownUser(context, user) };
    },
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Trade a refresh token for a new pair',
        body: refreshInput,
        response: { 200: z.object({ accessToken: z.string(), refreshToken: z.string() }) },
      },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { config, schema: { summary: 'End a session', body: refreshInput, response: { 200: done } } },
    async ({ body }) => {
      await endSession(context, body.refreshToken);
      return { ok: true };
    },
  );
}
