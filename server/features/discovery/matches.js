import { sql } from 'kysely';
import { cardPrice } from '#rules/prices.js';
import { opaque, prepared } from '#server/database/prepared.js';
import { mentionsOf, textHolds } from '#server/core/words.js';

function matchInProfile(card, needles) {
  const texts = [
    { source: 'name', text: card.displayName },
    ...card.services.map(({ name }) => ({ source: 'service', text: name })),
    { source: 'bio', text: card.bio },
  ];
  const hits = ({ text }) => needles.filter((needle) => textHolds(text, needle)).length;
  const [best] = texts.sort((a, b) => hits(b) - hits(a));
  return hits(best) > 0 ? best : null;
}

async function matchesInRecommendations({ db }, viewer, ids, needles) {
  if (ids.length === 0) return new Map();
  const authors = needles.map(
    (found) => sql`
      select author_id, ${viewer.inCircle} as in_circle from ${mentionsOf(found, sql`professional_id = p.id`)}
      where author_id is not null and ${viewer.seesMention}`,
  );
  const { rows } = await sql`
    ${prepared} select p.id, r.text, u.display_name
    from unnest(${opaque(ids, 'uuid[]')}) as p (id),
      lateral (${sql.join(authors, sql` union all `)} order by in_circle desc, author_id limit 1) chosen,
      lateral (
        select text from recommendations
        where author_id = chosen.author_id and professional_id = p.id and state = 'verified' offset 0
      ) r,
      lateral (select display_name from users where id = chosen.author_id offset 0) u`.execute(db);
  return new Map(
    rows.map(({ id, text, displayName }) => [
      id,
      { source: 'recommendation', text, authorName: displayName },
    ]),
  );
}

/** Says on each card what the search found there. */
export async function withMatches(context, viewer, cards, search) {
  if (!search) return cards.map((card) => ({ ...card, match: null }));
  const needles = search.terms.flatMap((term) => term.needles);
  const byCategory = ({ category }) =>
    search.terms.every((term) => term.categories.includes(category))
      ? { source: 'category', text: category }
      : null;

  // That a plumber's bio says "plumber" is no news, and would take the place of a friend's words.
  const matched = cards.map((card) => {
    const inProfile = matchInProfile(card, needles);
    const isTelling = inProfile && inProfile.source !== 'bio';
    const match = isTelling ? inProfile : (byCategory(card) ?? inProfile);
    const matchedService = match?.source === 'service' ? match.text : null;
    return { ...card, match, lowestPrice: cardPrice(card.services, matchedService) };
  });
  const unexplained = matched.filter(({ match }) => !match).map(({ id }) => id);
  const quoted = await matchesInRecommendations(context, viewer, unexplained, needles);
  return matched.map((card) => ({ ...card, match: card.match ?? quoted.get(card.id) ?? null }));
}
