import { sql } from 'kysely';
import { needlesOf } from '#rules/search/matcher.js';
import { conditionSql, mayBeKnown, mentionsOf } from '#server/core/words.js';
import { opaque } from '#server/database/prepared.js';
import { inAnyCategory, nearbyCells } from './candidates.js';

// A list of mentions is cut short at this many for each look-up that it would save.
const MENTIONS_PER_LOOK_UP = 10;

/**
 * A search's condition as SQL over a professional `p`, from mentions that the viewer may see.
 *
 * `matches` looks each word up for `p`. For the Local feed, `tables` first list everyone nearby
 * with each word, so `mayMatchNearby` is quick, and `matchesNearby` then looks up only those whom
 * a list that was cut short left out. Unless it `isPossible`, a word is in no text anywhere.
 */
export function searchSql(viewer, condition) {
  const needles = needlesOf(condition);
  const table = (needle) => sql.id(`mentioned${needles.indexOf(needle)}`);
  const cells = nearbyCells(viewer);

  const listFor = (needle, most) => sql`${table(needle)} as materialized (
    select count(*) < ${opaque(most, 'bigint')} as is_complete,
      array_agg(professional_id) filter (where ${viewer.seesMention}) as ids
    from (
      select r.* from unnest(${cells}) as nearby (cell), lateral (
        select * from ${mentionsOf(needle, sql`cell = nearby.cell`)} offset 0
      ) r limit ${opaque(most, 'bigint')}
    ) r)`;

  const isCutShort = (needle) => sql`not (select is_complete from ${table(needle)})`;
  const isListed = (needle) => sql`p.id in (select unnest(ids) from ${table(needle)})`;
  const isMentioned = (needle) => sql`exists (
    select from ${mentionsOf(needle, sql`professional_id = p.id`)} where ${viewer.seesMention} offset 0)`;
  // IS TRUE keeps the condition in one piece, which the planner would otherwise turn into joins.
  const by = (needle) =>
    sql`(${conditionSql(condition, { trades: inAnyCategory, needle })} is true)`;

  return {
    matches: by(isMentioned),
    tables: (lookUps) => needles.map((needle) => listFor(needle, lookUps * MENTIONS_PER_LOOK_UP)),
    mayMatchNearby: by((needle) => sql`(${isCutShort(needle)} or ${isListed(needle)})`),
    matchesNearby: by(
      (needle) => sql`(${isListed(needle)} or (${isCutShort(needle)} and ${isMentioned(needle)}))`,
    ),
    isPossible: conditionSql(condition, { trades: () => sql`true`, needle: mayBeKnown }),
  };
}
