create table conversations (
  id uuid primary key default gen_random_uuid(),
  seeker_id uuid not null references users,
  -- The professional's account, which outlives an erased profile.
  provider_id uuid not null references users,
  professional_id uuid references professionals on delete set null,
  -- Zero until the first message.
  last_seq int not null default 0,
  last_message_at timestamptz not null,
  seeker_read_seq int not null default 0,
  provider_read_seq int not null default 0,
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
  -- 'expired' is never stored: it is 'sent' past its validity.
  state text not null check (state in ('sent', 'accepted', 'declined')),
  created_at timestamptz not null
);
create index quotes_by_conversation on quotes (conversation_id);

create table messages (
  -- Made by the sender, so a message that is sent twice is stored once.
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  -- 1, 2, 3 within a conversation, without gaps: the order, and every cursor.
  seq int not null check (seq > 0),
  sender_id uuid not null references users,
  kind text not null check (kind in ('text', 'image', 'document', 'quote', 'decision', 'erased')),
  text text not null default '' check (char_length(text) <= 4000),
  media_id uuid references media on delete set null,
  quote_id uuid references quotes on delete set null,
  created_at timestamptz not null,
  unique (conversation_id, seq)
);
create index messages_by_sender on messages (sender_id);
create index messages_by_media on messages (media_id) where media_id is not null;
create index messages_by_quote on messages (quote_id) where quote_id is not null;
