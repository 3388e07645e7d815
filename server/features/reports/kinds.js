import { sql } from 'kysely';
import { viewerOf } from '#server/core/viewer.js';
import { seesAnswer, seesAsk } from '#server/features/asks/access.js';
import { removeAnswer } from '#server/features/asks/answering.js';
import { removeAsk } from '#server/features/asks/asking.js';
import { takeDownMessage } from '#server/features/chat/erasure.js';
import { takeDownRecommendation } from '#server/features/recommendations/take-down.js';
import { takeDownReferral } from '#server/features/referrals/bars.js';
import { sharedWith } from '#server/features/referrals/circle.js';
import { takeDownSentList } from '#server/features/sent-lists/removal.js';
import { suspendAccount, takeDownPhoto, takeDownProfile } from './sanctions.js';

/**
 * What can be reported, by the names in `reportKinds`.
 *
 *   table                    where its id leads
 *   authorSeenBy(user, id)   SQL for its `author_id`, with no row if the user cannot see it
 *   content(id)              SQL for what the operator reads: any of `text`, `file_id`,
 *                            `file_name`, and `professional`, which is a slug
 *   takeDown(context, id)
 *
 * A block leaves past messages in sight, and the blocked person can still be reported.
 */
export const kinds = {
  message: {
    table: 'messages',
    authorSeenBy: (user, id) => sql`
      select sender_id as author_id from messages m join conversations c on c.id = conversation_id
      where m.id = ${id} and kind <> 'erased' and ${user.id} in (seeker_id, provider_id)`,
    content: (id) => sql`
      select coalesce(quotes.description, m.text) as text, media.id as file_id, media.name as file_name
      from messages m
      left join quotes on quotes.id = m.quote_id and m.kind = 'quote'
      left join media on media.id = m.media_id
      where m.id = ${id}`,
    takeDown: takeDownMessage,
  },

  recommendation: {
    table: 'recommendations',
    authorSeenBy: (user, id) => sql`
      select author_id from recommendations r where id = ${id} and ${viewerOf(user).sees}`,
    content: (id) => sql`
      select text, slug as professional
      from recommendations r join professionals p on p.id = professional_id where r.id = ${id}`,
    takeDown: takeDownRecommendation,
  },

  referral: {
    table: 'referrals',
    authorSeenBy: (user, id) => sql`
      select author_id from referrals r where id = ${id} and ${sharedWith(user)}`,
    content: (id) => sql`
      select concat_ws(e'\n', name, phone, website, text) as text from referrals where id = ${id}`,
    takeDown: takeDownReferral,
  },

  ask: {
    table: 'asks',
    authorSeenBy: (user, id) => sql`
      select author_id from asks k where id = ${id} and ${seesAsk(user.id)}`,
    content: (id) => sql`select text from asks where id = ${id}`,
    takeDown: removeAsk,
  },

  answer: {
    table: 'answers',
    authorSeenBy: (user, id) => sql`
      select author_id from standing_answers a where id = ${id} and ${seesAnswer(user.id)}`,
    content: (id) => sql`
      select concat_ws(e'\n', f.name, f.phone, f.website, a.text,
        case when f.live then f.text end, r.text) as text, slug as professional
      from answers a
      left join recommendations r
        on r.author_id = a.author_id and r.professional_id = a.professional_id and r.live
      left join referrals f on f.id = a.referral_id
      left join professionals p on p.id = a.professional_id where a.id = ${id}`,
    takeDown: removeAnswer,
  },

  list: {
    table: 'sent_lists',
    authorSeenBy: (user, id) => sql`
      select sender_id as author_id from sent_lists
      where id = ${id} and recipient_id = ${user.id} and not closed`,
    content: (id) => sql`
      select concat_ws(e'\n', sent.name, (
        select string_agg(concat_ws(' · ', slug, e.name, e.phone, e.website, nullif(e.note, '')),
          e'\n' order by position)
        from sent_list_entries e left join professionals p on p.id = e.professional_id
        where sent_list_id = sent.id)) as text
      from sent_lists sent where id = ${id}`,
    takeDown: takeDownSentList,
  },

  profile: {
    table: 'professionals',
    authorSeenBy: (_user, id) => sql`
      select user_id as author_id from professionals where id = ${id} and listed`,
    content: (id) => sql`
      select slug as professional, concat_ws(e'\n', bio,
        (select string_agg(service ->> 'name', ', ') from jsonb_array_elements(services) service),
        (select string_agg(link ->> 'url', ' ') from jsonb_array_elements(social_links) link)) as text
      from professionals where id = ${id}`,
    takeDown: takeDownProfile,
  },

  photo: {
    table: 'media',
    authorSeenBy: (_user, id) => sql`
      select id as author_id from users where photo_id = ${id} and status = 'active'
      union select user_id from gallery_images join professionals p on p.id = professional_id
      where media_id = ${id} and listed`,
    content: (id) => sql`select id as file_id, name as file_name from media where id = ${id}`,
    takeDown: takeDownPhoto,
  },

  person: {
    table: 'users',
    authorSeenBy: (_user, id) => sql`
      select id as author_id from users where id = ${id} and status = 'active'`,
    content: (id) => sql`
      select media.id as file_id, media.name as file_name
      from users left join media on media.id = photo_id where users.id = ${id}`,
    takeDown: (context, userId) => suspendAccount(context, { userId }),
  },
};
