import { sql } from 'kysely';
import { opaque } from '#server/database/prepared.js';
import { foldedWords, oneEditAway, SHORTEST_WITH_TYPO } from '#rules/fold.js';
import { indexWords } from '#rules/search/query.js';

const LONGEST_WORD = 40;

const clip = (word) => [...word].slice(0, LONGEST_WORD).join('');

/** Texts as the `words` columns hold them. */
export const storedWords = (...texts) =>
  [...new Set(indexWords(texts.join(' ')).map(clip))].join(' ');

/** Every word of a name counts, even one such as "Will" that other texts leave out. */
export const nameWords = (name) => foldedWords(name).map(clip);

/** A typed word finds words that start with it, and those spelled as one of its `typos`. */
export const needle = (word, typos = []) => ({ prefix: clip(word), typos });

/** Finds the word and its plural, but not all that starts with it. */
export const wholeWordNeedle = (word) => ({ ...needle(word, [`${word}s`]), isWhole: true });

/** Needles that also find the stored words one slip away. */
export async function needlesWithTypos({ db }, words) {
  const guesses = words.map((word) =>
    word.length < SHORTEST_WITH_TYPO ? [] : oneEditAway(clip(word)),
  );
  const { rows } = await sql`
    select guess from unnest(${guesses.flat()}::text[]) as guess
    where exists (select from mentions where word = guess offset 0)`.execute(db);
  const stored = new Set(rows.map(({ guess }) => guess));
  return words.map((word, at) =>
    needle(
      word,
      guesses[at].filter((guess) => stored.has(guess)),
    ),
  );
}

export const textHolds = (text, { prefix, typos, isWhole }) =>
  indexWords(text).some(
    (word) => (isWhole ? word === prefix : word.startsWith(prefix)) || typos.includes(word),
  );

/** SQL for the mentions `r` that a needle finds, among those that meet a `condition`. */
export function mentionsOf({ prefix, typos, isWhole }, condition) {
  const last = isWhole ? prefix : `${prefix}\u{10ffff}`;
  // One index range for each spelling. Given OR or ANY, the planner may read every other word too.
  const withTypos = sql`union all select spelled.* from unnest(${opaque(typos, 'text[]')}) as typo,
    lateral (select * from mentions where word = typo and ${condition} offset 0) spelled`;
  return sql`(
    select * from mentions
    where word between ${opaque(prefix, 'text')} and ${opaque(last, 'text')} and ${condition}
    ${typos.length > 0 ? withTypos : sql``}) r`;
}

/** SQL that is false only if no text holds a needle. ORDER BY keeps the planner on the index. */
export const mayBeKnown = (found) =>
  found.typos.length > 0
    ? sql`true`
    : sql`(select word from ${mentionsOf(found, sql`true`)} order by word limit 1) is not null`;
