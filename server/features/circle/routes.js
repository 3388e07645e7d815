import { z } from 'zod';
import { contactsInput, lookupInput, personInput } from '#rules/input/circle.js';
import { line } from '#rules/input/text.js';
import { limits } from '#rules/limits.js';
import { cursorTime, listOf, paging } from '#server/http/paging.js';
import { done, id, idParams } from '#server/http/shapes.js';
import {
  acceptRequest,
  declineRequest,
  removeConnection,
  requestConnection,
} from './connections.js';
import { matchContacts } from './contacts.js';
import { listFriends, listIncoming, listSent } from './lists.js';
import { sendLookup } from './lookups.js';
import { connectionShape, friendShape, requestShape } from './shapes.js';

const connection = { 200: connectionShape };
const requestList = {
  querystring: z.object(paging(cursorTime, id)),
  response: { 200: listOf(requestShape) },
};

export default async function circleRoutes(app) {
  const { context } = app;

  app.get(
    '/connections',
    {
      schema: {
        summary: 'Your circle, by name',
        querystring: z.object({
          q: line({ max: limits.searchText }).optional(),
          ...paging(z.string(), id),
        }),
        response: { 200: listOf(friendShape).extend({ total: z.number() }) },
      },
    },
    ({ user, query }) => listFriends(context, user, query),
  );

  app.get(
    '/connections/incoming',
    { schema: { summary: 'Requests that wait for your answer', ...requestList } },
    ({ user, query }) => listIncoming(context, user, query),
  );

  app.get(
    '/connections/sent',
    { schema: { summary: 'Requests that you sent', ...requestList } },
    ({ user, query }) => listSent(context, user, query),
  );

  app.post(
    '/connections',
    { schema: { summary: 'Ask someone to connect', body: personInput, response: connection } },
    ({ user, body }) => requestConnection(context, user, body.userId),
  );

  app.post(
    '/connections/look-up',
    {
      schema: {
        summary: 'Ask by exact phone number or e-mail address, without learning who has an account',
        body: lookupInput,
        response: { 200: requestShape.extend({ connected: z.literal(true).optional() }) },
      },
    },
    ({ user, body }) => sendLookup(context, user, body.identifier),
  );

  app.post(
    '/connections/:id/accept',
    { schema: { summary: 'Accept a request', params: idParams, response: connection } },
    ({ user, params }) => acceptRequest(context, user, params.id),
  );

  app.post(
    '/connections/:id/decline',
    { schema: { summary: 'Decline a request', params: idParams, response: { 200: done } } },
    async ({ user, params }) => {
      await declineRequest(context, user, params.id);
      return { ok: true };
    },
  );

  app.delete(
    '/connections/:id',
    {
      schema: {
        summary: 'Remove a connection, or take back a request',
        params: idParams,
        response: { 200: done },
      },
    },
    async ({ user, params }) => {
      await removeConnection(context, user, params.id);
      return { ok: true };
    },
  );

  app.post(
    '/contacts/match',
    {
      schema: {
        summary: 'Which of these SHA-256 hashes of phone numbers in E.164 have an account',
        body: contactsInput,
        response: { 200: listOf(z.object({ hash: z.string() })) },
      },
    },
    async ({ user, ip, body }) => ({
      items: await matchContacts(context, { user, ip }, body.hashes),
      nextCursor: null,
    }),
  );
}
