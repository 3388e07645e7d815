create table conversations (
  id uuid primary key default gen_random_uuid(),
  seeker_id uuid not null references users,
  -- The professional's account, which outlives an erased profile.
  provider_id uuid not null references users,
  professional_id uuid references professionals on delete set null,
  -- Zero until the first message.
  last_seq int not null default 0,
  last_message_at timestamptz not null,
  unique (seeker_id, provider_id),
  check (seeker_id <> provider_id)
);
create index conversations_by_provider on conversations (provider_id);
create index conversations_by_professional on conversations (professional_id);

create table quotes (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  description text not null,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  valid_days int not null check (valid_days between 1 and 60),
  state text not null check (state in ('sent', 'accepted', 'declined', 'expired')),
  created_at timestamptz not null
);
create index quotes_by_conversation on quotes (conversation_id);
