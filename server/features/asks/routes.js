import { z } from 'zod';
import { answerInput, askInput } from '#rules/input/ask.js';
import { limits } from '#rules/limits.js';
import { cursorTime, listOf, page, paging, rowsFor } from '#server/http/paging.js';
import { done, id, idParams } from '#server/http/shapes.js';
import { markAnswersSeen, removeAnswer, sendAnswer, thank } from './answering.js';
import { answersTo, choicesFor } from './answers.js';
import { closeAsk, markAsk, removeAsk, sendAsk } from './asking.js';
import { chosenFriends, listAsks, requireAsk, wasAsked } from './lists.js';
import { answerShape, askShape, choicesShape, wholeAskShape } from './shapes.js';

const givesAsk = { params: idParams, response: { 200: wholeAskShape } };

const seenInput = z.object({
  hidden: z.boolean().optional().describe('"I don’t know anyone", of which the asker is not told.'),
  answerIds: z.array(id).max(limits.answersPerAsk).default([]),
});

export default async function askRoutes(app) {
  const { context } = app;

  async function wholeAsk(user, askId) {
    const ask = await requireAsk(context, user, askId);
    const answers = await answersTo(context, user, ask);
    const takesAnswer = ask.isOpen && (await wasAsked(context, user, ask));
    return { ...ask, takesAnswer, answers, to: await chosenFriends(context, ask) };
  }

  const act = (method, url, schema, action) =>
    app.route({
      method,
      url,
      schema: { ...schema, params: idParams, response: { 200: done } },
      handler: (request) => action(request).then(() => ({ ok: true })),
    });

  app.post(
    '/asks',
    { schema: { summary: 'Ask your circle', body: askInput, response: { 200: askShape } } },
    ({ user, body }) => sendAsk(context, user, body),
  );

  app.get(
    '/asks',
    {
      schema: {
        summary: 'Your asks, and the open ones sent to you that you have not hidden, newest first',
        querystring: z.object(paging(cursorTime, id)),
        response: { 200: listOf(askShape) },
      },
    },
    async ({ user, query }) => {
      const asks = await listAsks(context, user, rowsFor(query));
      return page(asks, query.limit, (last) => [last.createdAt, last.id]);
    },
  );

  app.get(
    '/asks/:id',
    { schema: { summary: 'An ask, with the answers that you may see', ...givesAsk } },
    ({ user, params }) => wholeAsk(user, params.id),
  );

  app.post(
    '/asks/:id/close',
    { schema: { summary: 'Close your ask, which ends its link', ...givesAsk } },
    async ({ user, params }) => {
      await closeAsk(context, user, params.id);
      return wholeAsk(user, params.id);
    },
  );

  act('DELETE', '/asks/:id', { summary: 'Remove your ask and its answers' }, ({ user, params }) =>
    removeAsk(context, params.id, user.id),
  );

  act(
    'POST',
    '/asks/:id/seen',
    { summary: "Mark a friend's ask, or answers to yours, as seen", body: seenInput },
    async ({ user, params, body }) => {
      await markAsk(context, user, params.id, body);
      await markAnswersSeen(context, user, params.id, body.answerIds);
    },
  );

  app.get(
    '/asks/:id/choices',
    {
      schema: {
        summary: 'Your recommendations and referrals to answer with, the matching ones first',
        params: idParams,
        response: { 200: choicesShape },
      },
    },
    async ({ user, params }) => ({
      items: await choicesFor(context, user, await requireAsk(context, user, params.id)),
    }),
  );

  app.post(
    '/asks/:id/answers',
    {
      schema: {
        summary: 'Answer with one of your recommendations or referrals; harmless if repeated',
        params: idParams,
        body: answerInput,
        response: { 200: answerShape },
      },
    },
    ({ user, params, body }) => sendAnswer(context, user, params.id, body),
  );

  act('DELETE', '/answers/:id', { summary: 'Take your answer back' }, ({ user, params }) =>
    removeAnswer(context, params.id, user.id),
  );

  act('POST', '/answers/:id/thank', { summary: 'Say thanks for an answer' }, ({ user, params }) =>
    thank(context, user, params.id),
  );
}
