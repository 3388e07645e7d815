import { z } from 'zod';
import { categoryIds } from '#rules/categories.js';
import { longitude } from '#rules/input/point.js';
import { limits } from '#rules/limits.js';
import { feedModes, LOCAL_KM } from '#rules/trust.js';
import { listOf, page, paging } from '#server/http/paging.js';
import { id } from '#server/http/shapes.js';
import { requireOnboarded } from '#server/core/users.js';
import { cardsFor, pinsFor } from './cards.js';
import { withMatches } from './matches.js';
import { overview } from './overview.js';
import { rank, rankingQuery } from './ranking.js';
import { countLeftOut, readSearch } from './search.js';
import { placeAndWords, searchFields } from './search-input.js';
import { boundsText, lookingNear, numeric, optional } from '#server/http/query.js';
import { cardShape, matchShape, pinShape, searchShape } from './shapes.js';
import { viewerOf } from '#server/core/viewer.js';

const FARTHEST_KM = 20_016;

const filterFields = {
  mode: z.enum(feedModes).default('circle'),
  category: optional(z.enum(categoryIds)),
  ...searchFields,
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

  async function readRequest(request) {
    const { user, query } = request;
    const { place, words } = await placeAndWords(request);
    const viewer = viewerOf(user, place ?? query);
    if (!viewer.point) requireOnboarded(user);
    const search = await readSearch(context, viewer, words, query.ignore);
    const radiusKm = query.radiusKm ?? (place ? LOCAL_KM : undefined);
    return { viewer, place, filters: { ...query, radiusKm, search } };
  }

  async function describeSearch({ viewer, place, filters }) {
    if (!filters.q) return null;
    const { categories = [], narrowedBy = [], relaxed = false } = filters.search ?? {};
    const more = filters.cursor ? null : await countLeftOut(context, viewer, filters);
    return { categories, narrowedBy, more, place, relaxed };
  }

  app.get(
    '/feed',
    {
      schema: {
        summary: 'Professionals ranked by trust score',
        querystring: lookingNear({ ...filterFields, ...paging(count, z.int(), id, count) }),
        response: {
          200: listOf(cardShape.extend({ match: matchShape.nullable() })).extend({
            search: searchShape.nullable(),
          }),
        },
      },
    },
    async (request) => {
      const read = await readRequest(request);
      const { viewer, filters } = read;
      const { limit, cursor, search } = filters;
      const [trustScore, distanceMm, lastId, seen = 0] = cursor ?? [];
      const after = cursor && { trustScore, distanceMm, id: lastId, seen };
      const standings = rankingQuery(viewer, filters, { count: limit + 1, after });
      const cards = await cardsFor(context, viewer, standings);
      const { items, nextCursor } = page(cards, limit, (last) => [
        last.trustScore,
        last.distanceMm,
        last.id,
        seen + limit,
      ]);
      return {
        items: await withMatches(context, viewer, items, search),
        nextCursor,
        search: await describeSearch(read),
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
        querystring: lookingNear({
          ...filterFields,
          unit: z
            .enum(['km', 'mi'])
            .default('km')
            .describe('The unit of the radii that are counted'),
        }),
        response: { 200: z.object({ categories: counts, circle: counts, local: counts }) },
      },
    },
    async (request) => {
      const { viewer, filters } = await readRequest(request);
      return overview(context, viewer, filters);
    },
  );
}
