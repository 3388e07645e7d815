import { sql } from 'kysely';
import { defineVerification } from '#server/core/verification.js';
import { announceVerified } from './announce.js';
import { chatted } from './evidence.js';

// A person is a verified phone number or, without one, a mailbox. Of one person's verified
// recommendations for a professional the oldest counts, and none counts for their own profile.
export const isOnlyVoice = sql`(author.phone_hash is not null or author.mailbox_hash is null or not exists (
  select from users alias
  where alias.mailbox_hash = author.mailbox_hash and alias.id <> author.id and (
    exists (select from professionals where id = r.professional_id and user_id = alias.id)
    or alias.phone_hash is null and alias.status in ('active', 'suspended') and exists (
      select from recommendations other
      where other.author_id = alias.id and other.professional_id = r.professional_id
        and other.state = 'verified'
        and (r.state <> 'verified' or (other.created_at, other.id) < (r.created_at, r.id))))))`;

export const verification = defineVerification({
  table: 'recommendations',
  contact: sql`r.hired or ${chatted}`,
  alias: isOnlyVoice,
  onVerified: announceVerified,
});

export const recheckPending = verification.recheck;
