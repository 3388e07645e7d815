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
