// Who sees what, as SQL over an ask `k` and a row `a` of the view `standing_answers`.
import { sql } from 'kysely';

export const isOpen = ({ clock }) => sql`(not k.closed and k.closes_at > ${clock.now()})`;

export const wasSentTo = (userId) =>
  sql`exists (select from sent_asks sent where sent.id = k.id and sent.user_id = ${userId})`;

export const reachesAsker = (userId) => sql`(a.asker_id = ${userId} and a.reaches_asker)`;

/** One that joined by itself stays unknown to its author, who may not have been asked. */
export const wasGivenBy = (userId) => sql`(a.author_id = ${userId} and a.way <> 'joined')`;

export const seesAnswer = (userId) => sql`(${reachesAsker(userId)} or ${wasGivenBy(userId)})`;

export const wasAnsweredBy = (userId) =>
  sql`exists (select from standing_answers a where a.ask_id = k.id and ${wasGivenBy(userId)})`;

export const seesAsk = (userId) =>
  sql`(k.author_id = ${userId} or ${wasSentTo(userId)} or ${wasAnsweredBy(userId)})`;
