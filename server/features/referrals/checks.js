import { sql } from 'kysely';

/** What `defineVerification` needs to know of referrals. One person vouches for a number once. */
export const checks = {
  table: 'referrals',
  postedAt: 'sharedAt',
  alias: sql`(author.phone_hash is not null or not exists (
    select from users alias join referrals theirs on theirs.author_id = alias.id
    where alias.mailbox_hash = author.mailbox_hash and alias.phone_hash is null
      and alias.status in ('active', 'suspended') and alias.id <> author.id
      and theirs.number = r.number and theirs.state = 'verified'))`,
};
