import { z } from 'zod';
import { categoryIds } from '#rules/categories.js';
import { longitude } from '#rules/input/point.js';
import { line } from '#rules/input/text.js';
import { limits } from '#rules/limits.js';
import { feedModes } from '#rules/trust.js';
import { listOf, page, paging } from '#server/http/paging.js';
import { id } from '#server/http/shapes.js';
import { requireOnboarded } from '#server/core/users.js';
import { cardsFor, pinsFor } from './cards.js';
import { withMatches } from './matches.js';
import { overview } from './overview.js';
import { rank } from './ranking.js';
import { readSearch } from './search.js';
import { boundsText, lookingNear, numeric, optional } from '#server/http/query.js';
import { cardShape, matchShape, pinShape } from './shapes.js';
import { viewerOf } from '#server/core/viewer.js';

const FARTHEST_KM = 20_016;

const filterFields = {
  mode: z.enum(feedModes).default('circle'),
  category: optional(z.enum(categoryIds)),
  q: optional(line({ max: limits.searchText })),
  radiusKm: z
    .preprocess(
      (text) => (text === 'any' ? '' : text),
      optional(numeric(z.number().positive().max(FARTHEST_KM))),
    )
    .optional(),
};

const bounds = boundsText(longitude).describe('west,south,east,north');

const count = z.int32().min(0);
const counts = z.record(z.string(), z.int());

export default async function discoveryRoutes(app) {
  const { context } = app;

  async function readRequest({ user, query }) {
    const viewer = viewerOf(user, query);
    if (!viewer.point) requireOnboarded(user);
    return { viewer, filters: { ...query, search: await readSearch(context, viewer, query.q) } };
  }

  app.get(
    '/feed',
    {
      schema: {
        summary: 'Professionals ranked by trust score',
        querystring: lookingNear({ ...filterFields, ...paging(count, z.int(), id, count) }),
        response: {
          200: listOf(cardShape.extend({ match: matchShape.nullable() })).extend({
            search: z.object({ categories: z.array(z.string()), relaxed: z.boolean() }).nullable(),
          }),
        },
      },
    },
    async (request) => {
      const { viewer, filters } = await readRequest(request);
      const { limit, cursor, search } = filters;
      const [trustScore, distanceMm, lastId, seen = 0] = cursor ?? [];
      const after = cursor && { trustScore, distanceMm, id: lastId, seen };
      const standings = await rank(context, viewer, filters, { count: limit + 1, after });
      const { items, nextCursor } = page(standings, limit, (last) => [
        last.trustScore,
        last.distanceMm,
        last.id,
        seen + limit,
      ]);
      const cards = await cardsFor(context, viewer, items);
      return {
        items: await withMatches(context, viewer, cards, search),
        nextCursor,
        search: search ?? null,
      };
    },
  );

  app.get(
    '/feed/pins',
    {
      schema: {
        summary: `The feed for a map: its best ${limits.mapPins}, and whether there are more`,
        querystring: lookingNear({ ...filterFields, bounds: optional(bounds) }),
        response: { 200: z.object({ items: z.array(pinShape), capped: z.boolean() }) },
      },
    },
    async (request) => {
      const { viewer, filters } = await readRequest(request);
      const standings = await rank(context, viewer, filters, { count: limits.mapPins + 1 });
      return {
        items: await pinsFor(context, standings.slice(0, limits.mapPins)),
        capped: standings.length > limits.mapPins,
      };
    },
  );

  app.get(
    '/feed/overview',
    {
      schema: {
        summary: 'How many professionals each category, mode and radius would list',
        querystring: lookingNear(filterFields),
        response: { 200: z.object({ categories: counts, circle: counts, local: counts }) },
      },
    },
    async (request) => {
      const { viewer, filters } = await readRequest(request);
      return overview(context, viewer, filters);
    },
  );
}
