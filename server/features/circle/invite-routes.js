import { inviteInput } from '#rules/input/circle.js';
import { acceptInvite, ownInvite, readInvite } from './invites.js';
import { connectionShape, invitationShape, ownInviteShape } from './shapes.js';

export default async function inviteRoutes(app) {
  const { context } = app;

  app.get(
    '/me/invite',
    { schema: { summary: 'Your invite link and code', response: { 200: ownInviteShape } } },
    ({ user }) => ownInvite(context, user),
  );

  app.post(
    '/me/invite/renew',
    { schema: { summary: 'Replace your invite link and code', response: { 200: ownInviteShape } } },
    ({ user }) => ownInvite(context, user, { renew: true }),
  );

  app.get(
    '/invites/:code',
    {
      schema: {
        summary: 'Who is inviting. Reading an invitation connects nobody.',
        params: inviteInput,
        response: { 200: invitationShape },
      },
    },
    ({ user, params }) => readInvite(context, user, params.code),
  );

  app.post(
    '/invites/:code/accept',
    {
      schema: {
        summary: 'Accept an invitation',
        params: inviteInput,
        response: { 200: connectionShape },
      },
    },
    ({ user, params }) => acceptInvite(context, user, params.code),
  );
}
