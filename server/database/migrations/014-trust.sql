alter table users
  drop constraint users_status_check,
  add constraint users_status_check check (status in ('active', 'suspended', 'deleting', 'deleted')),
  -- The same for all aliases of one e-mail address. It is learned at sign-in.
  add mailbox_hash text,
  add findable_by_phone boolean not null default true;
create index users_by_mailbox on users (mailbox_hash) where mailbox_hash is not null;

-- Every refresh token of a session starts with one secret, which gives away a replaced token.
alter table sessions add chain_hash text unique;

-- Each client address has a code of its own, so none can replace or wear out another's.
alter table one_time_codes
  add asker_hash text not null default '',
  drop constraint one_time_codes_pkey,
  add primary key (identifier_hash, purpose, asker_hash);

alter table professionals
  add taken_down boolean not null default false,
  add constraint taken_down_stays_unpublished check (not (taken_down and published));

alter table recommendations
  add taken_down boolean not null default false,
  drop constraint recommendations_spam_reason_check,
  add constraint recommendations_spam_reason_check
    check (spam_reason in ('link', 'contact', 'noise', 'pasted', 'taken-down'));
update recommendations set taken_down = true
  where id in (select recommendation_id from reports where state = 'taken-down');

-- `kind` says which table `target_id` is in.
alter table reports
  add kind text,
  add target_id uuid,
  add author_id uuid references users on delete cascade;
update reports set
  kind = case when message_id is null then 'recommendation' else 'message' end,
  target_id = coalesce(message_id, recommendation_id),
  author_id = coalesce(
    (select sender_id from messages where id = message_id),
    (select r.author_id from recommendations r where r.id = recommendation_id)
  );
alter table reports
  drop message_id,
  drop recommendation_id,
  alter kind set not null,
  alter target_id set not null,
  alter author_id set not null;
create unique index one_open_report on reports (kind, target_id, reporter_id) where state = 'open';
create index reports_by_author on reports (author_id);

create or replace view open_lookups as
  select l.id, l.sender_id, u.id as recipient_id, l.created_at
  from lookups l join users u on l.identifier_hash in (u.email_hash, u.phone_hash)
  where not l.closed and (u.findable_by_phone or l.identifier_hash = u.email_hash);
