import { z } from 'zod';
import { bothOrNeither, latitude, longitude } from '#rules/input/point.js';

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
