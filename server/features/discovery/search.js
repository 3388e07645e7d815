import { sql } from 'kysely';
import { opaque, prepared } from '#server/database/prepared.js';
import { parseQuery } from '#rules/search/query.js';
import { allOf, everyoneListed, nearbyCells, sharedTables } from './candidates.js';
import {
  mayBeKnown,
  mentionsOf,
  needle,
  needlesWithTypos,
  wholeWordNeedle,
} from '#server/core/words.js';

// A list of mentions is cut short at this many for each look-up that it would save.
const MENTIONS_PER_LOOK_UP = 10;
// Where anyone matches a common word, one of the first few does.
const LOOK_UPS_TO_FIND_ONE = 50;

const needlesAsTyped = ({ words, isWhole, isVague }) =>
  isVague ? [] : words.map((word) => (isWhole ? wholeWordNeedle(word) : needle(word)));

/**
 * One reading of a search as SQL over a professional `p`, from mentions that the viewer may see.
 *
 * `matches` looks each word up for `p`. For the Local feed, `tables` first list everyone nearby
 * with each word, so `mayMatchNearby` is quick, and `matchesNearby` then looks up only those whom
 * a list that was cut short left out. Unless it `isPossible`, a word is in no text anywhere.
 */
function reading(viewer, terms) {
  const needles = terms.flatMap((term) => term.needles);
  const table = (found) => sql.id(`mentioned${needles.indexOf(found)}`);
  const cells = nearbyCells(viewer);

  const listFor = (found, most) => sql`${table(found)} as materialized (
    select count(*) < ${opaque(most, 'bigint')} as is_complete,
      array_agg(professional_id) filter (where ${viewer.seesMention}) as ids
    from (
      select r.* from unnest(${cells}) as nearby (cell), lateral (
        select * from ${mentionsOf(found, sql`cell = nearby.cell`)} offset 0
      ) r limit ${opaque(most, 'bigint')}
    ) r)`;

  const everyTerm = (isFound) =>
    allOf(
      terms.map(({ categories, needles: sought }) => {
        const ways = [
          categories.length > 0 && sql`p.category = any(${opaque(categories, 'text[]')})`,
          sought.length > 0 && allOf(sought.map(isFound)),
        ];
        return sql`(${sql.join([sql`false`, ...ways.filter(Boolean)], sql` or `)}) is true`;
      }),
    );
  const isComplete = (found) => sql`(select is_complete from ${table(found)})`;
  const isListed = (found) => sql`p.id in (select unnest(ids) from ${table(found)})`;
  const isMentioned = (found) => sql`exists (
    select from ${mentionsOf(found, sql`professional_id = p.id`)} where ${viewer.seesMention} offset 0)`;

  return {
    terms,
    matches: everyTerm(isMentioned),
    tables: (lookUps) => needles.map((found) => listFor(found, lookUps * MENTIONS_PER_LOOK_UP)),
    mayMatchNearby: everyTerm((found) => sql`(not ${isComplete(found)} or ${isListed(found)})`),
    matchesNearby: everyTerm(
      (found) => sql`(${isComplete(found)} or ${isListed(found)} or ${isMentioned(found)})`,
    ),
    isPossible: allOf(
      terms
        .filter(({ categories }) => categories.length === 0)
        .flatMap((term) => term.needles)
        .map(mayBeKnown),
    ),
  };
}

async function findsAnyone({ db }, viewer, search) {
  // Local comes first, since it can stop at its first match without reading the circle.
  const [local, circle] = ['local', 'circle'].map((mode) => ({ mode, search }));
  const { rows } = await sql`
    ${prepared} with ${sharedTables(viewer, local, LOOK_UPS_TO_FIND_ONE)}
    select from (
      select ${everyoneListed(viewer, local)} union all select ${everyoneListed(viewer, circle)} limit 1
    ) listed where ${search.isPossible}`.execute(db);
  return rows.length > 0;
}

/**
 * The first reading of `text` that finds anyone for this viewer: as typed, then with a typo
 * forgiven, then by the categories that it is about. Mode and filters play no part, so that
 * list, map and counts always read a search the same way.
 */
export async function readSearch(context, viewer, text) {
  if (!text) return undefined;
  const { terms, categories } = parseQuery(text);
  const read = (someTerms, relaxed) => ({ ...reading(viewer, someTerms), categories, relaxed });
  const byCategory = read([{ categories, needles: [] }], categories.length > 0);
  if (terms.length === 0) return byCategory;

  const asTyped = read(
    terms.map((term) => ({ ...term, needles: needlesAsTyped(term) })),
    false,
  );
  if (await findsAnyone(context, viewer, asTyped)) return asTyped;

  // A lone word that names a problem is no typo: "water" means a plumber, not "later".
  if (terms.length === 1 && categories.length > 0) return byCategory;
  const forgiven = [];
  for (const term of terms)
    forgiven.push({ ...term, needles: await needlesWithTypos(context, term.words) });
  const withTypos = read(forgiven, false);
  return categories.length === 0 || (await findsAnyone(context, viewer, withTypos))
    ? withTypos
    : byCategory;
}
