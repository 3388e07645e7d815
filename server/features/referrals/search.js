import { sql } from 'kysely';
import { parseQuery } from '#rules/search/query.js';
import { opaque } from '#server/database/prepared.js';

const all = (conditions) => sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
const inCategories = (ids) => sql`r.category = any(${opaque(ids, 'text[]')})`;
const holdsWord = (word) => sql`strpos(' ' || r.words, ${opaque(` ${word}`, 'text')}) > 0`;

function matchesText(q) {
  const { terms, categories } = parseQuery(q);
  const words = terms.flatMap((term) => term.words);
  return sql`(${inCategories(categories)} or ${words.length > 0 ? all(words.map(holdsWord)) : false})`;
}

/** Home's filters, and whose page it is, as SQL over a referral `r`. */
export const referralFilter = ({ category, q, friendId }) =>
  all(
    [
      category && inCategories([category]),
      friendId && sql`r.author_id = ${opaque(friendId, 'uuid')}`,
      q && matchesText(q),
    ].filter(Boolean),
  );
