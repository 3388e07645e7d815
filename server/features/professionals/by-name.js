import { sql } from 'kysely';
import { foldedWords } from '../../../rules/fold.js';
import { indexWords } from '../../../rules/search/query.js';
import { allOf } from '../discovery/candidates.js';
import { distanceMm } from '../discovery/geometry.js';
import { leads, needlesWithTypos } from '../discovery/words.js';

const MOST_WORDS = 6;

// Folded words hold only letters and digits, so they need no escaping in a pattern.
const named = ({ prefix, typos }) =>
  sql`p.name_words like any(${[`% ${prefix}%`, ...typos.map((typo) => `% ${typo} %`)]}::text[])`;

/** Published professionals by name alone, exact spellings first, then nearest first. */
export async function findByName(context, viewer, name, { count, skip }) {
  const telling = indexWords(name);
  const words = (telling.length > 0 ? telling : foldedWords(name)).slice(0, MOST_WORDS);
  if (words.length === 0) return [];
  const needles = await needlesWithTypos(
    context,
    words.toSorted((a, b) => b.length - a.length),
  );
  const { rows } = await sql`
    select p.id from professionals p
    where p.id in (${leads(needles[0])}) and ${allOf(needles.map(named))} and ${viewer.seesProfessional}
    order by ${allOf(needles.map((found) => named({ ...found, typos: [] })))} desc,
      ${distanceMm(viewer.point)}, p.id
    offset ${skip} limit ${count}`.execute(context.db);
  return rows.map(({ id }) => id);
}
