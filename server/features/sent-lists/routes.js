import { z } from 'zod';
import { sendListInput } from '#rules/input/list.js';
import { cursorTime, listOf, page, paging, rowsFor } from '#server/http/paging.js';
import { done, id, idParams } from '#server/http/shapes.js';
import { referredShape } from '#server/core/professional-shapes.js';
import { personShape } from '#server/core/user-shapes.js';
import { cardShape } from '#server/features/discovery/shapes.js';
import { listShape } from '#server/features/lists/shapes.js';
import { keepReceived } from './keeping.js';
import { closeReceived, receivedEntries, receivedLists, requireReceived } from './received.js';
import { sendList } from './sending.js';

const sentShape = z.object({ id, name: z.string(), sentAt: z.date() });

const receivedShape = sentShape.extend({
  sender: personShape,
  count: z.int().describe('How many of its entries you can see.'),
});

const entryShape = z.object({
  position: z.int(),
  professional: cardShape.nullable(),
  referral: referredShape.omit({ id: true }).nullable(),
  note: z.string().describe('Empty unless the sender chose to send notes.'),
});

const about = (summary, shape, more) => ({
  schema: { summary, params: idParams, response: { 200: shape }, ...more },
});

export default async function sentListRoutes(app) {
  const { context } = app;

  app.post(
    '/lists/:id/send',
    about('Send a copy of a list to a friend', sentShape, { body: sendListInput }),
    ({ user, params, body }) => sendList(context, user, params.id, body),
  );

  app.get(
    '/received-lists',
    {
      schema: {
        summary: 'Lists that friends sent you and that you have not kept or dismissed',
        querystring: z.object(paging(cursorTime, id)),
        response: { 200: listOf(receivedShape) },
      },
    },
    async ({ user, query }) => {
      const lists = await receivedLists(context, user, rowsFor(query));
      return page(lists, query.limit, (last) => [last.sentAt, last.id]);
    },
  );

  app.get('/received-lists/:id', about('A list sent to you', receivedShape), ({ user, params }) =>
    requireReceived(context, user, params.id),
  );

  app.get(
    '/received-lists/:id/entries',
    about('Who is on it, as far as you may see them', listOf(entryShape), {
      querystring: z.object(paging(z.int32())),
    }),
    async ({ user, params, query }) => {
      const entries = await receivedEntries(context, user, params.id, rowsFor(query));
      return page(entries, query.limit, (last) => [last.position]);
    },
  );

  app.post(
    '/received-lists/:id/keep',
    about('Save its entries and make it a list of your own; safe to repeat', listShape),
    ({ user, params }) => keepReceived(context, user, params.id),
  );

  app.delete(
    '/received-lists/:id',
    about('Dismiss a list sent to you; harmless if repeated', done),
    async ({ user, params }) => {
      await closeReceived(context, user, params.id);
      return { ok: true };
    },
  );
}
