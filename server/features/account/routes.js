import { accountChanges, requestPhoneCodeInput, verifyPhoneInput } from '#rules/input/account.js';
import { done } from '#server/http/shapes.js';
import { redeemCode } from '#server/features/auth/redeem-code.js';
import { sendCode } from '#server/features/auth/send-code.js';
import { addPhone, changeAccount } from './changes.js';
import { userShape } from '#server/core/user-shapes.js';
import { ownUser } from '#server/core/users.js';

const response = { 200: userShape };

export default async function accountRoutes(app) {
  const { context } = app;

  app.get('/me', { schema: { summary: 'The signed-in user', response } }, ({ user }) =>
    ownUser(context, user),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change name, photo, home or switches', body: accountChanges, response } },
    async ({ user, body }) => ownUser(context, await changeAccount(context, user, body)),
  );

  app.post(
    '/me/phone/request-code',
    {
      schema: {
        summary: 'Send a code to a phone number, to add it',
        body: requestPhoneCodeInput,
        response: { 200: done },
      },
    },
    async ({ user, body, ip, language, endTurn }) => {
      await sendCode(context, { identifier: body.phone, purpose: user.id, ip, language, endTurn });
      return { ok: true };
    },
  );

  // A number in use is refused only after its code is given, so this reveals no accounts.
  app.post(
    '/me/phone/verify',
    { schema: { summary: 'Add the phone number', body: verifyPhoneInput, response } },
    async ({ user, body, ip }) => {
      await redeemCode(context, { identifier: body.phone, code: body.code, purpose: user.id, ip });
      return ownUser(context, await addPhone(context, user, body.phone));
    },
  );
}
