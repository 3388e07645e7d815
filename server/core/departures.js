import { sql } from 'kysely';
import { events } from '#rules/events.js';
import { DAY, MINUTE } from '#rules/time.js';
import { afterCommit } from '#server/database/transaction.js';
import { announceCircleChange } from './announce.js';
import { withinRateLimit } from './quotas.js';

/** Tells the open apps that may show the user in a circle, a chat or a Circle feed to reload. */
export const announceToAcquaintances = (outer, id) =>
  afterCommit(outer, async (context) => {
    // Given a join with `friends`, the planner reads every connection there is.
    const { rows } = await sql`
      with recommenders as (
        select author_id from recommendations r join professionals p on p.id = professional_id
        where p.user_id = ${id} and live)
      select author_id as user_id from recommenders
      union select friend_id from friends where user_id = any(array(select * from recommenders))
      union select user_a from connections where user_b = ${id}
      union select user_b from connections where user_a = ${id}
      union select recipient_id from open_lookups where sender_id = ${id}
      union select seeker_id from conversations where provider_id = ${id}
      union select provider_id from conversations where seeker_id = ${id}`.execute(context.db);
    await announceCircleChange(
      context,
      rows.map(({ userId }) => userId),
    );
  });

// Every open app hears each one, so past this the feed's own timer has to do.
export const broadcasts = { name: 'broadcast hidings', limit: 10, window: MINUTE };

/**
 * Any stranger's Local may show the user, so every open app hears it and checks for itself. The
 * end of an id is enough for that, and opens nothing for those who never saw the whole.
 */
export const announceHidden = (outer, userId) =>
  afterCommit(outer, async (context) => {
    if (!(await withinRateLimit(context, broadcasts, 'everyone'))) return;
    context.realtime.emitToAll(events.personHidden, { idEnding: userId.slice(-8) });
  });

// One account gets only a share of the broadcasts that others depend on.
const hidings = { name: 'announced hidings', limit: 3, window: DAY };

/** The same, for what an account can hide again and again. */
export const announceHiddenBy = (outer, actorId, userId) =>
  afterCommit(outer, async (context) => {
    if (await withinRateLimit(context, hidings, actorId)) await announceHidden(context, userId);
  });

async function showedToStrangers({ db }, id) {
  const { rows } = await sql`
    select from professionals where user_id = ${id} and published
    union all select from recommendations where author_id = ${id} and state = 'verified'
    limit 1`.execute(db);
  return rows.length > 0;
}

export async function announceDeparture(context, id) {
  await announceToAcquaintances(context, id);
  if (await showedToStrangers(context, id)) await announceHidden(context, id);
}
