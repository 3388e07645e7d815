import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { keyedHash } from '#server/core/hashes.js';
import { spendQuota } from '#server/core/quotas.js';
import { reachableBy } from '#server/core/blocks.js';
import { inTransaction } from '#server/database/transaction.js';
import { clientNetwork } from '#server/http/client-network.js';
import { refuse } from './refusals.js';

const byAccount = { name: 'contacts', limit: limits.contactsPerDay, window: DAY };
const byAddress = { name: 'contacts by address', limit: 3 * limits.contactsPerDay, window: DAY };

const spend = (outer, { user, ip }, count) =>
  inTransaction(outer, async (context) => {
    if (!(await spendQuota(context, byAccount, user.id, count))) throw refuse.tooManyContacts();
    if (!context.settings.rateLimits) return;
    if (!(await spendQuota(context, byAddress, clientNetwork(ip), count))) {
      throw refuse.tooManyContactsFromAddress();
    }
  });

/**
 * Those of these hashes behind which is someone whom the user could still ask. Anyone can hash
 * every number in a town, so the answer holds nothing of the people. The hashes are not kept.
 */
export async function matchContacts(context, { user, ip }, hashes) {
  const sent = new Map(hashes.map((hash) => [keyedHash(context, hash), hash]));
  await spend(context, { user, ip }, sent.size);
  const people = await context.db
    .selectFrom('users')
    .select('phoneHash')
    .where(sql`phone_hash = any(${[...sent.keys()]})`)
    .where('findableByPhone', '=', true)
    .where('id', '<>', user.id)
    .where('displayName', '<>', '')
    .where(reachableBy(user.id))
    .where(
      sql`not exists (select from connections
        where user_a = least(users.id, ${user.id}) and user_b = greatest(users.id, ${user.id})
          and state in ('pending', 'accepted'))`,
    )
    .where(
      sql`not exists (select from lookups where sender_id = ${user.id} and identifier_hash = phone_hash)`,
    )
    .execute();
  const found = new Set(people.map(({ phoneHash }) => phoneHash));
  return [...sent].filter(([stored]) => found.has(stored)).map(([, hash]) => ({ hash }));
}
