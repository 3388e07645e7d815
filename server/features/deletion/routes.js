import { userShape } from '#server/core/user-shapes.js';
import { ownUser } from '#server/core/users.js';
import { requestDeletion } from './request.js';

export default async function deletionRoutes(app) {
  const { context } = app;

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Request deletion: hidden and signed out at once, erased within 30 days',
        response: {
          200: userShape.pick({ status: true, deletionRequestedAt: true, erasedBy: true }),
        },
      },
    },
    async ({ user }) => ownUser(context, await requestDeletion(context, user)),
  );
}
