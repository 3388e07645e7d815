import { sql } from 'kysely';
import { events } from '#rules/events.js';
import { afterCommit } from '#server/database/transaction.js';
import { announceCircleChange } from './announce.js';

/** Tells the open apps that may show the user in a circle, a chat or a Circle feed to reload. */
export const announceToAcquaintances = (outer, id) =>
  afterCommit(outer, async (context) => {
    const { rows } = await sql`
      with recommenders as (
        select author_id from recommendations r join professionals p on p.id = professional_id
        where p.user_id = ${id} and live)
      select author_id as user_id from recommenders
      union select friend_id from friends join recommenders on user_id = author_id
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

/** Any stranger's Local may show the user, so every open app hears it and checks for itself. */
export const announceHidden = (outer, userId) =>
  afterCommit(outer, ({ realtime }) => realtime.emitToAll(events.personHidden, { userId }));

export async function announceDeparture(context, id) {
  await announceToAcquaintances(context, id);
  await announceHidden(context, id);
}
