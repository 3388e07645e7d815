import slugify from '@sindresorhus/slugify';
import { randomText } from '#server/random-text.js';

const LONGEST_NAME = 40;
const UNAMBIGUOUS = 'bcdfghjkmnpqrstvwxz23456789';

/** "ana-silva-plumbing-k3x9q". The random end keeps namesakes apart and addresses unguessable. */
export function newSlug(displayName, category) {
  const ending = randomText(UNAMBIGUOUS, 5);
  const name = slugify(displayName, { decamelize: false }).slice(0, LONGEST_NAME);
  return slugify(`${name} ${category} ${ending}`, { decamelize: false });
}
