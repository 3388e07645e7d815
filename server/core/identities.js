import { spellingsOf } from '#rules/identifier.js';
import { hashColumn, identifierHash } from './hashes.js';

/**
 * The account that has a phone number or e-mail address, in any state. Only a hash is stored, so
 * an account stays under the spelling that it began with, and each spelling is tried.
 */
export async function findByIdentifier(context, identifier) {
  const column = hashColumn[identifier.kind];
  const hashes = spellingsOf(identifier).map((value) => identifierHash(context, { value }));
  const users = await context.db
    .selectFrom('users')
    .selectAll()
    .where(column, 'in', hashes)
    .execute();
  return users.sort((one, other) => hashes.indexOf(one[column]) - hashes.indexOf(other[column]))[0];
}
