import { sql } from 'kysely';
import { distanceMm } from '#server/core/geometry.js';
import { nameWords, needle, needlesWithTypos } from '#server/core/words.js';

const MOST_WORDS = 6;

// Folded words hold only letters and digits, so they need no quoting in a tsquery.
function named(needles) {
  const spellings = needles.map(
    ({ prefix, typos }) => `(${[`${prefix}:*`, ...typos].join(' | ')})`,
  );
  return sql`p.name_words @@ ${spellings.join(' & ')}::tsquery`;
}

/** Published professionals by name alone, exact spellings first, then nearest first. */
export async function findByName(context, viewer, name, { count, skip }) {
  const words = nameWords(name).slice(0, MOST_WORDS);
  if (words.length === 0) return [];
  const { rows } = await sql`
    select p.id from professionals p
    where ${named(await needlesWithTypos(context, words))} and ${viewer.seesProfessional}
    order by ${named(words.map((word) => needle(word)))} desc, ${distanceMm(viewer.point)}, p.id
    offset ${skip} limit ${count}`.execute(context.db);
  return rows.map(({ id }) => id);
}
