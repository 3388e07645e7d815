import { sql } from 'kysely';
import { opaque, prepared } from '../../database/prepared.js';
import { parseQuery } from '../../../rules/search/query.js';
import { allOf, everyoneListed, nearbyCells, sharedTables } from './candidates.js';
import { leads, needle, needlesWithTypos, sourcesOf, wholeWordNeedle } from './words.js';

// A word with this many leads is so common that checking candidates directly is quicker.
const MOST_LEADS = sql.lit(20_000);

const needlesAsTyped = ({ words, isWhole, isVague }) =>
  isVague ? [] : words.map((word) => (isWhole ? wholeWordNeedle(word) : needle(word)));

/**
 * One reading of a search as SQL over a professional `p`. `matches` is exact, and reads only
 * recommendations that the viewer may see. `mayMatch` is a quick superset for those nearby.
 */
function reading(viewer, terms) {
  const needles = terms.flatMap((term) => term.needles);
  const table = (found) => sql.id(`leads${needles.indexOf(found)}`);

  const everyTerm = (isFound) =>
    allOf(
      terms.map(({ categories, needles: sought }) => {
        const inTexts = sought.length > 0 ? allOf(sought.map(isFound)) : sql`false`;
        return sql`(p.category = any(${opaque(categories, 'text[]')}) or ${inTexts}) is true`;
      }),
    );

  return {
    terms,
    tables: needles.map(
      (found) =>
        sql`${table(found)} as materialized (${leads(found, nearbyCells(viewer))} limit ${MOST_LEADS})`,
    ),
    mayMatch: everyTerm(
      (found) =>
        sql`((select count(*) = ${MOST_LEADS} from ${table(found)}) or p.id in (select * from ${table(found)}))`,
    ),
    matches: everyTerm(
      (found) => sql`exists (
        select from (${sourcesOf(found)}) mention
        where source = p.id
          or exists (select from recommendations r where r.id = source and ${viewer.sees} offset 0)
        offset 0)`,
    ),
  };
}

async function findsAnyone({ db }, viewer, search) {
  const query = sql`${prepared} with ${sharedTables(viewer, search)} ${everyoneListed(viewer, search)} limit 1`;
  return (await query.execute(db)).rows.length > 0;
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
