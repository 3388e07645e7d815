import { z } from 'zod';
import { cropQuery } from '../../../rules/input/places.js';
import { loadPlaceIndex } from '../places/place-index.js';
import { cropLand, loadLand } from './land.js';
import { cropTowns } from './towns.js';

const cropShape = z.object({
  land: z
    .array(z.array(z.array(z.number())))
    .describe('Rings of [lat, lng], to be filled by the even-odd rule'),
  towns: z.array(
    z.object({ name: z.string(), lat: z.number(), lng: z.number(), isCity: z.boolean() }),
  ),
});

export default async function mapRoutes(app) {
  app.get(
    '/map',
    {
      schema: {
        summary: 'Coastline and town names for a view of the bundled map',
        querystring: cropQuery,
        response: { 200: cropShape },
      },
    },
    async ({ query: { bounds }, language }) => ({
      // One after the other, so that the two first builds do not add up in memory.
      towns: cropTowns(await loadPlaceIndex(), bounds, language),
      land: cropLand(await loadLand(), bounds),
    }),
  );
}
