-- Times come from the server's clock, never from the database's, so no column defaults to now().

create table installation (
  singleton boolean primary key default true check (singleton),
  mode text not null check (mode in ('real', 'demo', 'test')),
  signing_key bytea not null,
  hashing_key bytea not null
);

-- An erased account keeps an empty row, so that its chats can say "Deleted user".
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null unique default gen_random_uuid()::text,
  email_hash text unique,
  phone_hash text unique,
  display_name text not null default '' check (char_length(display_name) <= 80),
  photo_id uuid,
  home_lat float8 check (home_lat between -90 and 90),
  home_lng float8 check (home_lng between -180 and 180),
  home_label text,
  notifications jsonb not null
    default '{"messages": true, "quotes": true, "connections": true, "recommendations": true}',
  status text not null default 'active' check (status in ('active', 'deleting', 'deleted')),
  created_at timestamptz not null,
  deletion_requested_at timestamptz,
  check ((home_lat is null) = (home_lng is null)),
  check (status <> 'deleting' or deletion_requested_at is not null)
);
create index users_deleting on users (deletion_requested_at) where status = 'deleting';

create table one_time_codes (
  identifier_hash text not null,
  -- 'sign-in', or the id of the user who is adding this phone number.
  purpose text not null,
  code_hash text not null,
  wrong_tries int not null default 0,
  expires_at timestamptz not null,
  primary key (identifier_hash, purpose)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_expiry on sessions (expires_at);

create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  generation int not null
);
create index refresh_tokens_by_session on refresh_tokens (session_id);

create table quota_uses (
  key text not null,
  amount int not null,
  expires_at timestamptz not null
);
create index quota_uses_by_key on quota_uses (key, expires_at);

-- Carries socket events too large for NOTIFY between server processes.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
