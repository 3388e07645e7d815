import { z } from 'zod';
import { personInput } from '#rules/input/circle.js';
import { cursorTime, listOf, paging } from '#server/http/paging.js';
import { done, id } from '#server/http/shapes.js';
import { personShape } from '#server/core/user-shapes.js';
import { block, listBlocked, unblock } from './blocks.js';

const response = { 200: done };

export default async function blockRoutes(app) {
  const { context } = app;

  app.get(
    '/blocks',
    {
      schema: {
        summary: 'The people you have blocked',
        querystring: z.object(paging(cursorTime, id)),
        response: { 200: listOf(personShape) },
      },
    },
    ({ user, query }) => listBlocked(context, user, query),
  );

  app.post(
    '/blocks',
    { schema: { summary: 'Block someone. It works both ways.', body: personInput, response } },
    async ({ user, body }) => {
      await block(context, user, body.userId);
      return { ok: true };
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { summary: 'Lift your block', params: personInput, response } },
    async ({ user, params }) => {
      await unblock(context, user, params.userId);
      return { ok: true };
    },
  );
}
