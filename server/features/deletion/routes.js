import { z } from 'zod';
import { userShape } from '#server/core/user-shapes.js';
import { ownUser } from '#server/core/users.js';
import { requestDeletion } from './request.js';
import { deletedOwnerOf } from './status.js';

const response = {
  200: userShape.pick({ status: true, deletionRequestedAt: true, erasedBy: true }),
};

export default async function deletionRoutes(app) {
  const { context } = app;

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Request deletion: hidden and signed out at once, erased within 30 days',
        response,
      },
    },
    async ({ user }) => ownUser(context, await requestDeletion(context, user)),
  );

  app.post(
    '/auth/deletion-status',
    {
      config: { public: true },
      schema: {
        summary: 'For a device that was signed out: the status if its account is being deleted',
        body: z.object({ accessToken: z.string().max(1000) }),
        response,
      },
    },
    async ({ body }) => ownUser(context, await deletedOwnerOf(context, body.accessToken)),
  );
}
