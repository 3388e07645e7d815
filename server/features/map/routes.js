import { z } from 'zod';
import { problem } from '#rules/input/describe.js';
import { boundsText } from '#server/http/query.js';
import { loadPlaceIndex } from '#server/features/places/place-index.js';
import { cropLand, loadLand } from './land.js';
import { cropTowns } from './towns.js';

// A map repeats sideways, so a view's longitudes may run on past ±180.
const mapLongitude = z.number().min(-720).max(720);

const cropQuery = z.object({
  bounds: boundsText(mapLongitude)
    .transform(([west, south, east, north]) => ({ west, south, east, north }))
    .refine(
      ({ west, south, east, north }) => west < east && south < north,
      problem('Give west,south,east,north.', 'Gib West,Süd,Ost,Nord an.'),
    )
    .describe('west,south,east,north'),
});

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
