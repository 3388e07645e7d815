import { z } from 'zod';
import { listEditInput, listInput, listRemovalInput } from '#rules/input/list.js';
import { cursorTime, listOf, page, paging, rowsFor } from '#server/http/paging.js';
import { done, id, idParams } from '#server/http/shapes.js';
import {
  addItem,
  deleteList,
  ownLists,
  removeItem,
  renameList,
  requireList,
  saveList,
} from './lists.js';
import { listShape } from './shapes.js';

const one = { params: idParams, response: { 200: listShape } };
const item = { ...one, params: idParams.extend({ itemId: id }) };

export default async function listRoutes(app) {
  const { context } = app;

  app.get(
    '/lists',
    {
      schema: {
        summary: 'Your lists, newest first',
        querystring: z.object(paging(cursorTime, id)),
        response: { 200: listOf(listShape) },
      },
    },
    async ({ user, query }) => {
      const lists = await ownLists(context, user, rowsFor(query));
      return page(lists, query.limit, (last) => [last.createdAt, last.id]);
    },
  );

  app.get('/lists/:id', { schema: { summary: 'One of your lists', ...one } }, ({ user, params }) =>
    requireList(context, user, params.id),
  );

  app.put(
    '/lists/:id',
    {
      schema: {
        summary: 'Make a list under a UUID of your own, or rename it',
        body: listInput,
        ...one,
      },
    },
    ({ user, params, body }) => saveList(context, user, params.id, body),
  );

  app.patch(
    '/lists/:id',
    { schema: { summary: 'Rename a list, if it still exists', body: listEditInput, ...one } },
    ({ user, params, body }) => renameList(context, user, params.id, body),
  );

  app.delete(
    '/lists/:id',
    {
      schema: {
        summary: 'Delete a list, but none of its entries; harmless if repeated',
        params: idParams,
        body: listRemovalInput.nullish(),
        response: { 200: done },
      },
    },
    async ({ user, params, body }) => {
      await deleteList(context, user, params.id, body ?? {});
      return { ok: true };
    },
  );

  app.put(
    '/lists/:id/items/:itemId',
    { schema: { summary: 'Add a saved professional or one of your referrals', ...item } },
    ({ user, params }) => addItem(context, user, params.id, params.itemId),
  );

  app.delete(
    '/lists/:id/items/:itemId',
    { schema: { summary: 'Take an entry off a list; it stays in Saved', ...item } },
    ({ user, params }) => removeItem(context, user, params.id, params.itemId),
  );
}
