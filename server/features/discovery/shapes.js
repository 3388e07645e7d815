import { z } from 'zod';
import { bothOrNeither, latitude, longitude } from '../../../rules/input/point.js';
import { personShape } from '../account/shapes.js';
import { serviceShape } from '../professionals/shapes.js';

/** A query parameter that may be left out or left empty. */
export const optional = (shape) =>
  z.preprocess((text) => (text === '' ? undefined : text), shape.optional());

export const numeric = (shape) => z.string().trim().min(1).transform(Number).pipe(shape);

/** A map's view as "west,south,east,north", with longitudes of the shape `lng`. */
export const boundsText = (lng) =>
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.tuple([lng, latitude, lng, latitude].map(numeric)));

/** A query string with `fields`, and the point to look near in place of home. */
export const lookingNear = (fields = {}) =>
  z
    .object({ ...fields, lat: optional(numeric(latitude)), lng: optional(numeric(longitude)) })
    .superRefine(bothOrNeither('lat', 'lng'));

export const pinShape = z.object({
  id: z.string(),
  displayName: z.string(),
  category: z.string(),
  lat: z.number(),
  lng: z.number(),
  distanceKm: z.number().nullable(),
  trustScore: z.int(),
  circleCount: z.int(),
  localCount: z.int(),
});

export const relationShape = { inCircle: z.boolean(), isLocal: z.boolean(), isViewer: z.boolean() };

export const cardShape = pinShape.extend({
  userId: z.string(),
  slug: z.string(),
  photoUrl: z.string().nullable(),
  areaLabel: z.string(),
  radiusKm: z.number(),
  covers: z.boolean(),
  lowestPrice: serviceShape.omit({ name: true }).nullable(),
  recommenderCount: z.int(),
  recommendedByViewer: z.boolean(),
  recommenders: z.array(personShape.extend(relationShape)),
  excerpt: z.object({ authorId: z.string(), authorName: z.string(), text: z.string() }).nullable(),
});

export const matchShape = z.object({
  source: z.enum(['name', 'category', 'service', 'bio', 'recommendation']),
  text: z.string(),
  authorName: z.string().optional(),
});
