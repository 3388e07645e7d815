import { z } from 'zod';
import { conversationInput, MAX_SEQ, messageInput } from '#rules/input/chat.js';
import { meters } from '#server/http/meters.js';
import { cursorTime, listOf, paging } from '#server/http/paging.js';
import { id, idParams } from '#server/http/shapes.js';
import { listConversations, openConversation, showConversation } from './conversations.js';
import { messagePage } from './history.js';
import { sendMessage } from './messages.js';
import { conversationShape, messageShape } from './shapes.js';

const seqFrom = (lowest) => z.coerce.number().int().min(lowest).max(MAX_SEQ).optional();

export default async function chatRoutes(app) {
  const { context } = app;

  app.get(
    '/conversations',
    {
      schema: {
        summary: 'The user’s conversations, and how many messages are unread in all',
        querystring: z.object(paging(cursorTime, id)),
        response: { 200: listOf(conversationShape).extend({ unreadCount: z.number() }) },
      },
    },
    (request) => listConversations(context, request, request.query),
  );

  app.post(
    '/conversations',
    {
      schema: {
        summary: 'Open the conversation with a professional',
        body: conversationInput,
        response: { 200: conversationShape },
      },
    },
    async (request) => {
      const opened = await openConversation(context, request.user, request.body.professionalId);
      return showConversation(context, request, opened);
    },
  );

  app.get(
    '/conversations/:id',
    {
      schema: {
        summary: 'One conversation',
        params: idParams,
        response: { 200: conversationShape },
      },
    },
    (request) => showConversation(context, request, request.params.id),
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: 'The last messages, oldest first. `cursor` pages back, and `after` catches up',
        params: idParams,
        querystring: z.object({ limit: paging().limit, cursor: seqFrom(1), after: seqFrom(0) }),
        response: {
          200: listOf(messageShape).extend({ lastSeq: z.number(), serverTime: z.date() }),
        },
      },
    },
    ({ user, params, query }) => messagePage(context, user.id, params.id, query),
  );

  app.post(
    '/conversations/:id/messages',
    {
      config: { meters: meters.message },
      schema: {
        summary: 'Send a message, as the socket event `message:send` does',
        params: idParams,
        body: messageInput,
        response: { 200: messageShape },
      },
    },
    ({ user, params, body }) =>
      sendMessage(context, user.id, { ...body, conversationId: params.id }),
  );
}
