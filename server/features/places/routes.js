import { z } from 'zod';
import { latitude, longitude } from '#rules/input/point.js';
import { line } from '#rules/input/text.js';
import { limits } from '#rules/limits.js';
import { isLink, parsePoint } from '#rules/map-links.js';
import { SECOND } from '#rules/time.js';
import { listOf } from '#server/http/paging.js';
import { defineRefusals } from '#server/http/refusals.js';
import { lookingNear, numeric, optional } from '#server/http/query.js';
import { largeTownNear, namePoint } from './nearest.js';
import { loadPlaceIndex } from './place-index.js';
import { takePlusCode } from './plus-codes.js';
import { loadGazetteer } from './postcodes/store.js';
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
  plusCodeWithoutTown: {
    status: 400,
    field: 'q',
    en: 'That plus code is a short one. Type the town after it.',
    de: 'Das ist ein kurzer Plus Code. Gib dahinter den Ort ein.',
  },
});

const typeTheTown = {
  en: "We don't know that postcode here. Please type the town.",
  de: 'Diese Postleitzahl kennen wir hier nicht. Bitte gib den Ort ein.',
};

const pointShape = z.object({ lat: latitude, lng: longitude });

const placeQuery = lookingNear({
  q: line({ max: limits.searchText }),
  region: optional(z.string().trim().max(3).toUpperCase()).describe(
    "The device's country, such as GB",
  ),
  limit: z.coerce.number().int().min(1).max(limits.pageSize).default(8),
});

const placeShape = pointShape.extend({ label: z.string(), name: z.string(), area: z.string() });

const foundShape = placeShape.extend({
  match: z
    .enum(['name', 'address', 'postcode', 'coordinates'])
    .describe(
      'For "address" the point is the middle of the town or postcode, since streets are not known.',
    ),
  warning: z
    .enum(['abroad', 'far', 'unsure'])
    .nullable()
    .describe('Why the user should look twice. "unsure" is a typo, or goes against part of q.'),
});

function pointIn(q, search) {
  const point = parsePoint(q);
  if (point) return point;
  const plusCode = takePlusCode(q);
  if (!plusCode && isLink(q)) throw refuse.linkWithoutCoordinates();
  if (!plusCode) return null;
  const [town] = plusCode.isShort ? search(plusCode.rest).items : [];
  if (plusCode.isShort && !town) throw refuse.plusCodeWithoutTown();
  return plusCode.pointNear(town);
}

async function findPlaces(context, { q, lat, lng, region, limit }, language) {
  const gazetteer = await loadGazetteer(context);
  const near = lat === undefined ? undefined : { lat, lng };
  const known = /^[A-Z]{2}$/.test(region) ? region : undefined;
  const search = (text) => searchPlaces(gazetteer, text, { near, region: known, limit, language });
  const point = pointIn(q, search);
  if (!point) {
    const { items, isUnknownPostcode } = search(q);
    return { items, notice: isUnknownPostcode ? typeTheTown[language] : null };
  }
  if (!pointShape.safeParse(point).success) throw refuse.coordinatesOutOfRange();
  const place = namePoint(gazetteer.towns, point, language);
  return { items: [{ ...place, match: 'coordinates', warning: null }], notice: null };
}

// The index takes seconds to build, which the first user should not have to wait for.
function warmUpAfterStart(app) {
  const warmUp = () =>
    loadGazetteer(app.context).catch((err) => app.log.error({ err }, 'no place index'));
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
        summary: 'Find places by name, address, postcode, coordinates, plus code or map link',
        description:
          'Places in the region, and near lat and lng, come first. Place data from GeoNames (geonames.org), CC BY 4.0.',
        querystring: placeQuery,
        response: {
          200: listOf(foundShape).extend({
            notice: z.string().nullable().describe('What to tell the user about a postcode'),
          }),
        },
      },
    },
    async ({ query, language }) => ({
      ...(await findPlaces(app.context, query, language)),
      nextCursor: null,
    }),
  );

  app.get(
    '/places/nearest',
    {
      schema: {
        summary: 'A point under the name of its nearest place, and the nearest large town',
        querystring: z.object({ lat: numeric(latitude), lng: numeric(longitude) }),
        response: {
          200: placeShape.extend({ largeTown: pointShape.extend({ name: z.string() }).nullable() }),
        },
      },
    },
    async ({ query, language }) => {
      const towns = await loadPlaceIndex();
      return {
        ...namePoint(towns, query, language),
        largeTown: largeTownNear(towns, query, language),
      };
    },
  );
}
