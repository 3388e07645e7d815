import { z } from 'zod';
import { categoryIds } from '#rules/categories.js';
import { recommendationInput, textCheckInput } from '#rules/input/recommendation.js';
import { cursorTime, listOf, page, paging, rowsFor } from '#server/http/paging.js';
import { defineRefusals } from '#server/http/refusals.js';
import { id, idParams } from '#server/http/shapes.js';
import { personShape } from '#server/core/user-shapes.js';
import { person } from '#server/core/users.js';
import { loadCards } from '#server/features/discovery/cards.js';
import { cardShape } from '#server/features/discovery/shapes.js';
import { viewerOf } from '#server/core/viewer.js';
import { requireProfessional } from '#server/core/professionals.js';
import { ownRecommendations, recommendationsBy, recommendationsFor } from './lists.js';
import { recommendationShape } from './shapes.js';
import { judgeText, recommend, withdraw } from './writing.js';

const refuse = defineRefusals({
  notInCircle: {
    status: 404,
    en: 'This person is not in your circle.',
    de: 'Diese Person ist nicht in deinem Kreis.',
  },
});

const response = { 200: recommendationShape };
const listWithCards = listOf(recommendationShape.extend({ professional: cardShape.nullable() }));

export default async function recommendationRoutes(app) {
  const { context } = app;

  async function withCards(viewer, { items, nextCursor }) {
    const cards = await loadCards(
      context,
      viewer,
      items.map(({ professionalId }) => professionalId),
    );
    const cardFor = ({ professionalId }) =>
      cards.find((card) => card.id === professionalId) ?? null;
    return { items: items.map((item) => ({ ...item, professional: cardFor(item) })), nextCursor };
  }

  app.post(
    '/recommendations',
    {
      schema: {
        summary: 'Recommend a professional, replacing your earlier one',
        body: recommendationInput,
        response,
      },
    },
    ({ user, body }) => recommend(context, user, body),
  );

  app.post(
    '/recommendations/check',
    {
      schema: {
        summary: 'Why the spam filter would hold this text, if it would. Nothing is posted.',
        body: textCheckInput,
        response: { 200: recommendationShape.pick({ spamReason: true }) },
      },
    },
    async ({ user, body }) => {
      await requireProfessional(context, viewerOf(user), body.professionalId);
      return judgeText(context, user, body);
    },
  );

  app.delete(
    '/recommendations/:id',
    { schema: { summary: 'Withdraw your recommendation', params: idParams, response } },
    ({ user, params }) => withdraw(context, user, params.id),
  );

  app.get(
    '/me/recommendations',
    {
      schema: {
        summary: 'Your recommendations, in every state',
        querystring: z.object(paging(cursorTime, id)),
        response: { 200: listWithCards },
      },
    },
    async ({ user, query }) => {
      const viewer = viewerOf(user);
      const rows = await ownRecommendations(context, viewer, rowsFor(query));
      return withCards(
        viewer,
        page(rows, query.limit, (last) => [last.createdAt, last.id]),
      );
    },
  );

  app.get(
    '/professionals/:id/recommendations',
    {
      schema: {
        summary: 'The recommendations for a professional that you may see, your circle first',
        params: idParams,
        querystring: z.object(paging(z.boolean(), cursorTime, id)),
        response: { 200: listOf(recommendationShape) },
      },
    },
    async ({ user, params, query }) => {
      const viewer = viewerOf(user);
      await requireProfessional(context, viewer, params.id);
      const rows = await recommendationsFor(context, viewer, params.id, rowsFor(query));
      return page(rows, query.limit, (last) => [last.inCircle, last.createdAt, last.authorId]);
    },
  );

  app.get(
    '/people/:id/trusted',
    {
      schema: {
        summary: 'Everything that one friend recommends, by category',
        params: idParams,
        querystring: z.object(paging(z.enum(categoryIds), id)),
        response: { 200: listWithCards.extend({ person: personShape }) },
      },
    },
    async ({ user, params, query }) => {
      const friend = await context.db
        .selectFrom('friends')
        .innerJoin('users', 'users.id', 'friendId')
        .select(['id', 'displayName', 'photoId'])
        .where((where) => where.and({ userId: user.id, friendId: params.id, status: 'active' }))
        .executeTakeFirst();
      if (!friend) throw refuse.notInCircle();
      const viewer = viewerOf(user);
      const rows = await recommendationsBy(context, viewer, friend.id, rowsFor(query));
      const list = await withCards(
        viewer,
        page(rows, query.limit, (last) => [last.category, last.professionalId]),
      );
      // A profile may have closed between the two reads.
      const items = list.items.filter(({ professional }) => professional);
      return { ...list, items, person: person(friend) };
    },
  );
}
