import { z } from 'zod';
import { latitude, longitude } from '#rules/input/point.js';
import { line } from '#rules/input/text.js';
import { limits } from '#rules/limits.js';
import { isLink, parsePoint } from '#rules/map-links.js';
import { SECOND } from '#rules/time.js';
import { listOf } from '#server/http/paging.js';
import { defineRefusals } from '#server/http/refusals.js';
import { lookingNear, numeric } from '#server/http/query.js';
import { namePoint } from './labels.js';
import { loadPlaceIndex } from './place-index.js';
import { searchPlaces } from './search.js';

const WARM_UP_AFTER = 3 * SECOND;

const refuse = defineRefusals({
  coordinatesOutOfRange: {
    status: 400,
    field: 'q',
    en: 'Give the latitude first, from -90 to 90, then the longitude, from -180 to 180.',
    de: 'Gib zuerst den Breitengrad an (-90 bis 90), dann den Längengrad (-180 bis 180).',
  },
  linkWithoutCoordinates: {
    status: 400,
    field: 'q',
    en: 'That link holds no coordinates. Open it and copy them from the map, or type the town.',
    de: 'Dieser Link enthält keine Koordinaten. Öffne ihn und kopiere sie aus der Karte, oder gib den Ort ein.',
  },
});

const pointShape = z.object({ lat: latitude, lng: longitude });

const placeQuery = lookingNear({
  q: line({ max: limits.searchText }),
  limit: z.coerce.number().int().min(1).max(limits.pageSize).default(8),
});

const placeShape = pointShape.extend({ label: z.string(), name: z.string(), area: z.string() });

const foundShape = placeShape.extend({
  match: z
    .enum(['name', 'address', 'coordinates'])
    .describe('For "address" the point is the middle of the town, since streets are not known.'),
});

async function findPlaces({ q, lat, lng, limit }, language) {
  const point = parsePoint(q);
  if (!point && isLink(q)) throw refuse.linkWithoutCoordinates();
  if (point && !pointShape.safeParse(point).success) throw refuse.coordinatesOutOfRange();
  const index = await loadPlaceIndex();
  if (point) return [{ ...namePoint(index, point, language), match: 'coordinates' }];
  const near = lat === undefined ? undefined : { lat, lng };
  return searchPlaces(index, q, { near, limit, language });
}

// The index takes seconds to build, which the first user should not have to wait for.
function warmUpAfterStart(app) {
  const warmUp = () => loadPlaceIndex().catch((err) => app.log.error({ err }, 'no place index'));
  let timer;
  app.addHook('onListen', async () => {
    timer = setTimeout(warmUp, WARM_UP_AFTER);
  });
  app.addHook('onClose', async () => clearTimeout(timer));
}

export default async function placeRoutes(app) {
  if (app.context.settings.mode !== 'test') warmUpAfterStart(app);

  app.get(
    '/places',
    {
      schema: {
        summary:
          'Find places by name, address, coordinates or map link, nearer to lat and lng first',
        description: 'Place data from GeoNames (geonames.org), CC BY 4.0.',
        querystring: placeQuery,
        response: { 200: listOf(foundShape) },
      },
    },
    async ({ query, language }) => ({ items: await findPlaces(query, language), nextCursor: null }),
  );

  app.get(
    '/places/nearest',
    {
      schema: {
        summary: 'A point under the name of its nearest place',
        querystring: z.object({ lat: numeric(latitude), lng: numeric(longitude) }),
        response: { 200: placeShape },
      },
    },
    async ({ query, language }) => namePoint(await loadPlaceIndex(), query, language),
  );
}
