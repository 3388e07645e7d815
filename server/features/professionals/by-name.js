import { sql } from 'kysely';
import { all, fields, holding, reduceCondition } from '#rules/search/matcher.js';
import { slipsOf } from '#rules/search/query.js';
import { splitWords } from '#rules/search/words.js';
import { mentionsOf, withKnownSpellings } from '#server/core/words.js';

const MOST_WORDS = 6;

const idsWith = (condition) =>
  reduceCondition(condition, {
    all: (sets) => sql`(${sql.join(sets, sql` intersect `)})`,
    any: (sets) => sql`(${sql.join(sets, sql` union `)})`,
    needle: (needle) => sql`(select professional_id from ${mentionsOf(needle, sql`true`)})`,
  });

/** Published professionals by name alone, exact spellings first, then nearest first. */
export async function findByName(context, viewer, name, { count, skip }) {
  const words = splitWords(name).slice(0, MOST_WORDS);
  if (words.length === 0) return [];
  const named = (typosOf) =>
    all(words.map((word) => holding(word, { field: fields.name, typosOf })));
  const forgiven = await withKnownSpellings(
    context,
    named((word) => slipsOf(word, words.length)),
  );
  const { rows } = await sql`
    select p.id from professionals p
    where p.id = any(array(${idsWith(forgiven)})) and ${viewer.seesProfessional}
    order by p.id in (select unnest(array(${idsWith(named())}))) desc, ${viewer.distanceMm}, p.id
    offset ${skip} limit ${count}`.execute(context.db);
  return rows.map(({ id }) => id);
}
