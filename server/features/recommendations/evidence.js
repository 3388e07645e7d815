import { sql } from 'kysely';

// SQL over a recommendation `r`. Either of the two may have opened the conversation.
const theirConversations = sql`
  from professionals pro, lateral (values (r.author_id, pro.user_id), (pro.user_id, r.author_id)) as pair (seeker, provider)
  join conversations c on c.seeker_id = pair.seeker and c.provider_id = pair.provider
  where pro.id = r.professional_id`;

export const chatted = sql`exists (select ${theirConversations} and c.last_seq > 0 offset 0)`;

export const acceptedQuote = sql`exists (
  select ${theirConversations} and c.seeker_id = r.author_id
    and exists (select from quotes q where q.conversation_id = c.id and q.state = 'accepted') offset 0)`;
