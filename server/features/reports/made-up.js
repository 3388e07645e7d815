import { sql } from 'kysely';

const FEWEST_RECOMMENDERS = 5;
const FEWEST_SIGNS = 2;

/**
 * Listed professionals most of whose recommenders show two or more signs of being made up, worst
 * first. Each sign is a count of recommenders. It informs the operator, and moves no rank.
 */
export async function listMadeUp({ db }) {
  const { rows } = await sql`
    with voices as (
      select r.professional_id, r.author_id, author.phone_hash,
        r.created_at < author.created_at + interval '14 days' as is_new,
        count(*) over (partition by r.professional_id order by r.created_at
          range between interval '24 hours' preceding and current row) as in_one_day,
        count(*) over (partition by r.professional_id, coalesce(r.fingerprint, lower(r.text))) as with_one_text
      from recommendations r
      join professionals p on p.id = r.professional_id
      join users author on author.id = r.author_id
      where r.live and p.listed and p.live_count >= ${FEWEST_RECOMMENDERS}
    ),
    counted as (
      select v.professional_id, count(*)::int as recommenders,
        count(*) filter (where is_new)::int as new_accounts,
        max(in_one_day)::int as one_burst,
        max(with_one_text)::int as one_text,
        -- Made-up people who befriend the professional, or only each other, have no circle.
        count(*) filter (where not exists (
          select from friends f
          where f.user_id = v.author_id and f.friend_id <> p.user_id and not exists (
            select from recommendations other
            where other.author_id = f.friend_id and other.professional_id = p.id and other.live)
          offset 0))::int as no_circle,
        count(*) filter (where phone_hash is null)::int as no_phone
      from voices v join professionals p on p.id = v.professional_id
      group by v.professional_id
    )
    select counted.*, p.slug, p.user_id, owner.display_name as name, signs::int,
      array(select author_id::text from recommendations
        where professional_id = p.id and live order by created_at) as recommender_ids
    from counted
    join professionals p on p.id = professional_id
    join users owner on owner.id = p.user_id,
    lateral (
      select count(*) as signs from unnest(array[new_accounts, one_burst, one_text, no_circle]) shown_by
      where shown_by * 2 > recommenders
    ) judged
    where signs >= ${FEWEST_SIGNS}
    order by signs desc, recommenders desc, p.slug`.execute(db);
  return rows;
}
