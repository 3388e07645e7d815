import { sql } from 'kysely';

/** Gives a user `count` more friends, faster than the API could. */
export const addFriends = ({ db }, { id }, count) =>
  sql`
    with crowd as (
      insert into users (created_at) select now() from generate_series(1, ${count}::int) returning id
    )
    insert into connections (user_a, user_b, state, requested_by, created_at)
    select least(id, ${id}), greatest(id, ${id}), 'accepted', id, now() from crowd`.execute(db);

/** Gives a user `count` more saved professionals. */
export const addSaved = ({ db }, { id }, count) =>
  sql`
    with owners as (
      insert into users (created_at) select now() from generate_series(1, ${count}::int) returning id
    ), made as (
      insert into professionals (user_id, category, bio, services, social_links, lat, lng,
        area_label, radius_km, published, slug, created_at)
      select id, 'plumbing', '', '[]', '[]', 0, 0, '', 1, false, id, now() from owners returning id
    )
    insert into saved_pros (user_id, professional_id, saved_at)
    select ${id}, id, now() from made`.execute(db);

/** Gives a user `count` more private referrals. */
export const addReferrals = ({ db }, { id }, count) =>
  sql`
    insert into referrals (id, author_id, name, category, website, note, saved_at, claim_code,
      phone_hashes, state, text, hired, words)
    select gen_random_uuid(), ${id}, 'Sample', 'plumbing', 'https://example.com', '', now(),
      gen_random_uuid(), '{}', 'private', '', false, ''
    from generate_series(1, ${count}::int)`.execute(db);
