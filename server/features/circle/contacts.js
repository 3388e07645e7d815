import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { person } from '#server/core/users.js';
import { keyedHash } from '#server/core/hashes.js';
import { spendQuota } from '#server/core/quotas.js';
import { reachableBy } from '#server/core/blocks.js';
import { refuse } from './refusals.js';

const contactQuota = { name: 'contacts', limit: limits.contactsPerDay, window: DAY };

/** The people behind these hashes whom the user could still ask. The hashes are not kept. */
export async function matchContacts(context, user, hashes) {
  const sent = new Map(hashes.map((hash) => [keyedHash(context, hash), hash]));
  if (!(await spendQuota(context, contactQuota, user.id, sent.size))) {
    throw refuse.tooManyContacts();
  }
  const people = await context.db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoId', 'phoneHash'])
    .where(sql`phone_hash = any(${[...sent.keys()]})`)
    .where('id', '<>', user.id)
    .where('displayName', '<>', '')
    .where(reachableBy(user.id))
    .where(
      sql`not exists (select from connections
        where user_a = least(users.id, ${user.id}) and user_b = greatest(users.id, ${user.id})
          and state in ('pending', 'accepted'))`,
    )
    .orderBy(sql`lower(display_name)`)
    .execute();
  return people.map((row) => ({ ...person(row), hash: sent.get(row.phoneHash) }));
}
