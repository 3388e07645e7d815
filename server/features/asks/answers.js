import { sql } from 'kysely';
import { person, photoUrl } from '#server/core/users.js';
import { viewerOf } from '#server/core/viewer.js';
import { loadCards } from '#server/features/discovery/cards.js';
import { suggestCategories } from '#rules/search/suggest.js';
import { seesAnswer } from './access.js';

const MOST_CHOICES = 100;

/** The answers that the user may see and that `which` holds for, as `answerShape`s, oldest first. */
export async function readAnswers(context, user, which) {
  const { rows } = await sql`
    select a.*, display_name, photo_id, f.name, f.category, f.phone, f.website, f.number
    from standing_answers a
    join users on users.id = a.author_id
    left join referrals f on f.id = a.referral_id
    where ${which} and ${seesAnswer(user.id)} order by a.created_at, a.id`.execute(context.db);
  const ids = [...new Set(rows.map((row) => row.professionalId).filter(Boolean))];
  const cards = ids.length > 0 ? await loadCards(context, viewerOf(user), ids) : [];
  const cardById = new Map(cards.map((card) => [card.id, card]));
  return rows
    .map((row) => ({
      ...row,
      author: person({ ...row, id: row.authorId }),
      professional: cardById.get(row.professionalId) ?? null,
      referral: row.referralId && { ...row, id: row.referralId },
      group: row.professionalId ?? row.number ?? row.referralId,
      recommended: row.words !== null,
      joined: row.way === 'joined',
      isNew: !row.seen && row.askerId === user.id,
    }))
    .filter((answer) => answer.professional ?? answer.referral);
}

export const answersTo = (context, user, ask) =>
  readAnswers(context, user, sql`a.ask_id = ${ask.id}`);

/** SQL for the recommendations and referrals that a user can answer with. */
export const passableBy = (user) => sql`
  select r.id as recommendation_id, null::uuid as referral_id, p.id as professional_id,
    display_name as name, photo_id, p.category || p.other_categories as categories, r.live, r.created_at
  from recommendations r
  join professionals p on p.id = r.professional_id
  join users on users.id = p.user_id
  where r.author_id = ${user.id} and r.state <> 'withdrawn' and not r.taken_down
    and ${viewerOf(user).seesProfessional} and not exists (
      select from recommendations newer
      where newer.author_id = r.author_id and newer.professional_id = r.professional_id
        and newer.created_at > r.created_at)
  union all
  select null, id, null, name, null, array[category], live, saved_at
  from referrals where author_id = ${user.id} and barred_by is null`;

/** What the user could answer with, as `choiceShape`s: the trade that was asked for, then the newest. */
export async function choicesFor({ db }, user, ask) {
  const wanted = ask.category ? [ask.category] : suggestCategories(ask.text);
  const { rows } = await sql`
    select own.*, categories && ${wanted}::text[] as matches, exists (
      select from answers a where a.ask_id = ${ask.id} and a.author_id = ${user.id} and way <> 'joined'
        and (a.professional_id = own.professional_id or a.referral_id = own.referral_id)) as sent
    from (${passableBy(user)}) own
    order by matches desc, live desc, created_at desc limit ${MOST_CHOICES}`.execute(db);
  return rows.map((row) => ({
    ...row,
    photoUrl: photoUrl(row.photoId),
    category: row.categories.find((id) => wanted.includes(id)) ?? row.categories[0],
    verified: row.live,
  }));
}
