import { z } from 'zod';
import { problem } from './describe.js';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A check that an object has both coordinates or neither. */
export const bothOrNeither = (lat, lng) => (value, check) => {
  if ((value[lat] === undefined) === (value[lng] === undefined)) return;
  const missing = value[lat] === undefined ? lat : lng;
  check.addIssue(
    problem(`Give ${lat} and ${lng} together.`, `Gib ${lat} und ${lng} zusammen an.`, [missing]),
  );
};
