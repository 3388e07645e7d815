import { z } from 'zod';
import { problem } from './describe.js';

// PostgreSQL raises an error when arithmetic on a vanishingly small number underflows.
const degrees = (max) =>
  z
    .number()
    .min(-max)
    .max(max)
    .overwrite((value) => (Math.abs(value) < 1e-12 ? 0 : value));

export const latitude = degrees(90);
export const longitude = degrees(180);

/** A check that an object has both coordinates or neither. */
export const bothOrNeither = (lat, lng) => (value, check) => {
  if ((value[lat] === undefined) === (value[lng] === undefined)) return;
  const missing = value[lat] === undefined ? lat : lng;
  check.addIssue(
    problem(`Give ${lat} and ${lng} together.`, `Gib ${lat} und ${lng} zusammen an.`, [missing]),
  );
};
