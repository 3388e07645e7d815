import { z } from 'zod';
import { categories, categoryGroups } from '#rules/categories.js';
import { tradeNames } from '#rules/search/vocabulary/trade-names.js';
import { listOf } from '#server/http/paging.js';

const inBoth = (shape) => z.object({ en: shape, de: shape });
const cases = z.object({ nominative: z.string(), accusative: z.string(), dative: z.string() });

const groupShape = z.object({
  id: z.string(),
  name: z.string().describe('In the language of the request'),
  names: inBoth(z.string()),
});

const categoryShape = groupShape.extend({
  group: z.string(),
  icon: z.string().describe('An Ionicons name'),
  sensitive: z.boolean().describe('Having used one says something private about a person'),
  one: inBoth(cases).describe('One such professional, as in "a roofer"'),
  otherNames: inBoth(z.array(z.string())),
});

export default async function categoryRoutes(app) {
  app.get(
    '/categories',
    {
      config: { public: true },
      schema: {
        summary: 'Every category and group, in the order to show them, on one page',
        response: { 200: listOf(categoryShape).extend({ groups: z.array(groupShape) }) },
      },
    },
    async ({ language }, reply) => {
      const named = (entry) => ({ ...entry, name: entry.name[language], names: entry.name });
      reply.header('cache-control', 'no-cache').header('vary', 'accept-language');
      return {
        items: categories.map((category) => ({
          ...named(category),
          otherNames: tradeNames[category.id] ?? { en: [], de: [] },
        })),
        groups: categoryGroups.map(named),
        nextCursor: null,
      };
    },
  );
}
