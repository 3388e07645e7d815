import { z } from 'zod';
import { limits } from '../limits.js';
import { problem } from './describe.js';
import { bothOrNeither, latitude, longitude } from './point.js';
import { line } from './text.js';

const numberIn = (text) => (String(text).trim() === '' ? NaN : Number(text));
const fromQuery = (schema) => z.preprocess(numberIn, schema);

export const pointQuery = z.object({ lat: fromQuery(latitude), lng: fromQuery(longitude) });

export const placeQuery = pointQuery
  .partial()
  .extend({
    q: line({ max: limits.searchText }),
    limit: z.coerce.number().int().min(1).max(limits.pageSize).default(8),
  })
  .superRefine(bothOrNeither('lat', 'lng'));

// A map repeats sideways, so a view's longitudes may run on past ±180.
const mapLongitude = z.number().min(-720).max(720);

export const cropQuery = z.object({
  bounds: z
    .string()
    .transform((text) => text.split(',').map(numberIn))
    .pipe(z.tuple([mapLongitude, latitude, mapLongitude, latitude]))
    .transform(([west, south, east, north]) => ({ west, south, east, north }))
    .refine(
      ({ west, south, east, north }) => west < east && south < north,
      problem('Give west,south,east,north.', 'Gib West,Süd,Ost,Nord an.'),
    )
    .describe('west,south,east,north'),
});
