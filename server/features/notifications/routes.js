import { z } from 'zod';
import { done } from '#server/http/shapes.js';

export default async function notificationRoutes(app) {
  app.post(
    '/me/devices',
    {
      schema: {
        summary: 'Register this device with the push gateway',
        body: z.object({ token: z.string().min(1).max(4096) }),
        response: { 200: done },
      },
    },
    async ({ user, body }) => {
      await app.context.push.register(body.token, user.id);
      return { ok: true };
    },
  );
}
