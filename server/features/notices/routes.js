import { z } from 'zod';
import { noticeAddressInput, verifyNoticeAddressInput } from '#rules/input/account.js';
import { identifierHash } from '#server/core/hashes.js';
import { redeemCode } from '#server/features/auth/redeem-code.js';
import { sendCode } from '#server/features/auth/send-code.js';
import { noticeSetting, refuse, subscribe, unsubscribe } from './addresses.js';

const response = { 200: z.object({ available: z.boolean(), address: z.string().nullable() }) };

const purposeFor = (user) => `notices ${user.id}`;

export default async function noticeRoutes(app) {
  const { context } = app;

  app.get(
    '/me/notices',
    { schema: { summary: 'Whether this server mails notices, and where yours go', response } },
    ({ user }) => noticeSetting(context, user),
  );

  app.post(
    '/me/notices/request-code',
    {
      schema: {
        summary: 'Send a code to an address for notices. The one you sign in with needs none.',
        body: noticeAddressInput,
        response: { 200: z.object({ confirmed: z.boolean() }) },
      },
    },
    async ({ user, body: { email: identifier }, ip, language, endTurn }) => {
      if (!context.mail.available) throw refuse.noNotices();
      const confirmed = identifierHash(context, identifier) === user.emailHash;
      if (confirmed) await subscribe(context, user, identifier, language);
      else
        await sendCode(context, { identifier, purpose: purposeFor(user), ip, language, endTurn });
      return { confirmed };
    },
  );

  app.post(
    '/me/notices/verify',
    { schema: { summary: 'Confirm the address', body: verifyNoticeAddressInput, response } },
    async ({ user, body: { email: identifier, code }, ip, language }) => {
      await redeemCode(context, { identifier, code, purpose: purposeFor(user), ip });
      await subscribe(context, user, identifier, language);
      return noticeSetting(context, user);
    },
  );

  app.delete(
    '/me/notices',
    { schema: { summary: 'Stop notices, and forget the address', response } },
    async ({ user }) => {
      await unsubscribe(context, { userId: user.id });
      return noticeSetting(context, user);
    },
  );
}
