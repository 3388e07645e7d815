import { sql } from 'kysely';
import { cardPrice } from '#rules/prices.js';
import { tradesOfService } from '#rules/search/entry-words.js';
import { marksIn } from '#rules/search/matcher.js';
import { mentionsOf, withKnownSpellings } from '#server/core/words.js';
import { opaque, prepared } from '#server/database/prepared.js';

function bestText(texts, needles) {
  const marked = texts.map((one) => ({ ...one, marks: marksIn(one.text, needles) }));
  const [best] = marked.sort((a, b) => b.marks.length - a.marks.length);
  return best?.marks.length > 0 ? best : null;
}

/** What on a card's own profile answers the search. Null leaves it to the recommendations. */
function matchInProfile(card, { categories, narrowedBy }, needles) {
  const services = card.services.map(({ name }) => ({ source: 'service', text: name }));
  const titles = [{ source: 'name', text: card.displayName }, ...services];
  const trade = [card.category, ...card.otherCategories].find((id) => categories.includes(id));
  // That a plumber's bio speaks of taps is no news.
  if (trade && narrowedBy.length === 0) {
    return bestText(services, needles) ?? { source: 'category', text: trade };
  }
  const isOfTrade = ({ text }) =>
    tradesOfService(text).some((found) => found.categories.some((id) => categories.includes(id)));
  const offered = !trade && categories.length > 0 ? services.filter(isOfTrade) : [];
  if (offered.length > 0) return bestText(offered, needles) ?? { ...offered[0], marks: [] };
  return bestText([...titles, { source: 'bio', text: card.bio }], needles);
}

async function matchesInRecommendations({ db }, viewer, ids, needles) {
  if (ids.length === 0 || needles.length === 0) return new Map();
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
      { source: 'recommendation', text, authorName: displayName, marks: marksIn(text, needles) },
    ]),
  );
}

/** Says on each card what the search found there. */
export async function withMatches(context, viewer, cards, search) {
  if (!search) return cards.map((card) => Object.assign(card, { match: null }));
  const { any: needles } = await withKnownSpellings(context, { any: search.sought });
  const matched = cards.map((card) => {
    const match = matchInProfile(card, search, needles);
    const matchedService = match?.source === 'service' ? match.text : null;
    return Object.assign(card, { match, lowestPrice: cardPrice(card.services, matchedService) });
  });
  const unexplained = matched.filter(({ match }) => !match).map(({ id }) => id);
  const quoted = await matchesInRecommendations(context, viewer, unexplained, needles);
  for (const card of matched) card.match ??= quoted.get(card.id) ?? null;
  return matched;
}
