import { sql } from 'kysely';
import { opaque } from '../../database/prepared.js';
import { foldedWords, oneEditAway, SHORTEST_WITH_TYPO } from '../../../rules/fold.js';
import { indexWords } from '../../../rules/search/query.js';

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
    where exists (select from professional_words where word = guess offset 0)`.execute(db);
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

// Two range scans, where one condition with OR would read the whole index.
const wordRows = ({ prefix, typos, isWhole }, columns, condition) => sql`
  select ${columns} from professional_words
  where word >= ${opaque(prefix, 'text')} and word <= ${opaque(isWhole ? prefix : `${prefix}\u{10ffff}`, 'text')} and ${condition}
  ${typos.length > 0 ? sql`union all select ${columns} from professional_words where word = any(${opaque(typos, 'text[]')}) and ${condition}` : sql``}`;

/** SQL for the ids of the professionals in some `cells` that a needle may lead to. */
export const leads = (found, cells) => sql`
  select lead.* from unnest(${cells}) as nearby (cell),
  lateral (${wordRows(found, sql`professional_id`, sql`cell = nearby.cell`)} offset 0) lead`;

/** SQL for the `source` ids (profile or recommendation) where a needle is found for `p`. */
export const sourcesOf = (found) =>
  wordRows(found, sql`unnest(sources) as source`, sql`professional_id = p.id`);
