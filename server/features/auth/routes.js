import { z } from 'zod';
import { requestCodeInput, verifyCodeInput } from '#rules/input/account.js';
import { done } from '#server/http/shapes.js';
import { userShape } from '#server/core/user-shapes.js';
import { endSession, endSessionsOf, refreshSession } from '#server/core/sessions.js';
import { SIGN_IN } from './code-keys.js';
import { sendCode } from './send-code.js';
import { signIn } from './sign-in.js';

const config = { public: true };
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
    async ({ body, ip, language, endTurn }) => {
      await sendCode(context, {
        identifier: body.identifier,
        purpose: SIGN_IN,
        ip,
        language,
        endTurn,
      });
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
    ({ body, ip }) => signIn(context, { ...body, ip }),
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

  app.post(
    '/auth/sign-out-everywhere',
    { schema: { summary: 'End all your sessions, this one too', response: { 200: done } } },
    async ({ user }) => {
      await endSessionsOf(context, user.id);
      return { ok: true };
    },
  );
}
