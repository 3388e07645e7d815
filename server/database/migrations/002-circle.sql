create table connections (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  state text not null check (state in ('pending', 'accepted', 'declined', 'removed')),
  requested_by uuid not null,
  created_at timestamptz not null,
  check (user_a < user_b),
  check (requested_by in (user_a, user_b))
);
create unique index connections_by_a on connections (user_a, user_b) include (state);
create index connections_by_b on connections (user_b, user_a) include (state);

create view friends as
  select user_a as user_id, user_b as friend_id from connections where state = 'accepted'
  union all
  select user_b, user_a from connections where state = 'accepted';

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

-- A block works both ways.
create view barred as
  select blocker_id as user_id, blocked_id as other_id from blocks
  union all
  select blocked_id, blocker_id from blocks;

-- A request sent to a phone number or e-mail address. It names no recipient, so it looks the
-- same to its sender whether or not anybody has that identifier, now or later.
create table lookups (
  id uuid primary key default gen_random_uuid(),
  sender_id uuid not null references users on delete cascade,
  identifier_hash text not null,
  typed text not null,
  -- Declined, or ended by a block or a removal. The sender cannot tell.
  closed boolean not null default false,
  created_at timestamptz not null,
  unique (sender_id, identifier_hash)
);
create index lookups_by_identifier on lookups (identifier_hash);
create index lookups_by_age on lookups (created_at);

create view open_lookups as
  select l.id, l.sender_id, u.id as recipient_id, l.created_at
  from lookups l join users u on l.identifier_hash in (u.email_hash, u.phone_hash)
  where not l.closed;

create table invites (
  user_id uuid primary key references users on delete cascade,
  code text not null unique
);
