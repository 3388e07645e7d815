import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';
import { person } from '#server/core/users.js';

const MOST_REFERRERS = 25;

const friendIdsOf = (user) => sql`array(select friend_id from friends where user_id = ${user.id})`;

/** SQL that holds for a referral `r` that the user sees from their circle. A block ends a connection. */
export const sharedWith = (user) => sql`(r.live and r.author_id = any(${friendIdsOf(user)}))`;

// A label may start with a postcode or be a pair of coordinates, and neither is for friends.
const townOf = (homeLabel) =>
  homeLabel
    ?.split(',')
    .map((part) => part.trim())
    .find((part) => part && !/\d/.test(part)) ?? null;

const referrerOf = ({ id, authorId, displayName, photoId, name, homeLabel, text, sharedAt }) => ({
  referralId: id,
  name,
  town: townOf(homeLabel),
  text,
  sharedAt,
  ...person({ id: authorId, displayName, photoId }),
});

function describeGroup(rows) {
  // The friend whose entry matched the filters leads.
  const [{ id, name, category, phone, contactKey, circleCount, latestAt }] = rows;
  return {
    id,
    name,
    category,
    phone,
    contactKey,
    circleCount,
    sharedAt: latestAt,
    website: rows.find(({ website }) => website)?.website ?? null,
    referrers: rows.map(referrerOf),
  };
}

/**
 * The circle's referrals as `circleReferralShape`s, one for each phone number: more friends first,
 * then newer. A number is listed if `matches`, SQL over `r`, holds for any friend's entry of it.
 * `after` is `[circleCount, sharedAt, contactKey]`.
 */
export async function circleReferrals({ db }, user, matches, { count, after }) {
  const behind = after
    ? sql`(count(*), max(shared_at), contact_key) < (${sql.join(after)})`
    : sql`true`;
  const { rows } = await sql`
    ${prepared} select listed.contact_key::text, circle_count, latest_at, entry.*
    from (
      select contact_key, count(*) as circle_count, max(shared_at) as latest_at
      from referrals r where ${sharedWith(user)}
      group by contact_key having bool_or(${matches}) and ${behind}
      order by 2 desc, 3 desc, 1 desc limit ${opaque(count, 'int')}
    ) listed, lateral (
      select r.id, name, category, phone, website, text, shared_at, author_id,
        display_name, photo_id, home_label, ${matches} as is_match
      from referrals r, lateral (select * from users where id = author_id offset 0) author
      where r.live and r.contact_key = listed.contact_key and exists (
        select from friends where user_id = ${user.id} and friend_id = r.author_id offset 0)
      order by is_match desc, shared_at desc, r.id limit ${sql.lit(MOST_REFERRERS)}
    ) entry
    order by circle_count desc, latest_at desc, listed.contact_key desc,
      is_match desc, shared_at desc, id`.execute(db);

  const keys = [...new Set(rows.map(({ contactKey }) => contactKey))];
  return keys.map((key) => describeGroup(rows.filter(({ contactKey }) => contactKey === key)));
}

/** How many numbers each category would list. */
export async function countByCategory({ db }, user, matches) {
  const { rows } = await sql`
    ${prepared} select category, count(*) from (
      select distinct category, contact_key from referrals r where ${sharedWith(user)} and ${matches}
    ) numbers group by category`.execute(db);
  return Object.fromEntries(rows.map(({ category, count }) => [category, count]));
}
