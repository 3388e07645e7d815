import { z } from 'zod';
import { done, idParams } from '#server/http/shapes.js';
import { endReminder, remindOfAnswer } from './reminders.js';

const byId = { params: idParams, response: { 200: done } };

export default async function reminderRoutes(app) {
  const { context } = app;

  app.post(
    '/answers/:id/contacted',
    {
      schema: {
        summary: 'Note a call or message that came from an answer, to be asked how it went',
        body: z.object({ by: z.enum(['call', 'message']).default('message') }),
        ...byId,
      },
    },
    async ({ user, params, body }) => {
      await remindOfAnswer(context, user, params.id, body.by);
      return { ok: true };
    },
  );

  app.delete(
    '/reminders/:id',
    { schema: { summary: 'End a "How did it go?" for good', ...byId } },
    async ({ user, params }) => {
      await endReminder(context, user, params.id);
      return { ok: true };
    },
  );
}
