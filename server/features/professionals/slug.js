import { randomInt } from 'node:crypto';
import slugify from '@sindresorhus/slugify';

const LONGEST_NAME = 40;
const UNAMBIGUOUS = 'bcdfghjkmnpqrstvwxz23456789';

/** "ana-silva-plumbing-k3x9q". The random end keeps namesakes apart and addresses unguessable. */
export function newSlug(displayName, category) {
  const ending = Array.from({ length: 5 }, () => UNAMBIGUOUS[randomInt(UNAMBIGUOUS.length)]).join(
    '',
  );
  const name = slugify(displayName, { decamelize: false }).slice(0, LONGEST_NAME);
  return slugify(`${name} ${category} ${ending}`, { decamelize: false });
}
