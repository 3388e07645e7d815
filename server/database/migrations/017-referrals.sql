-- A user's own entry for a professional who has no profile.
create table referrals (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  name text not null check (char_length(name) between 1 and 80),
  category text not null,
  -- The number to dial, and the one spelling by which its owner is known.
  phone text,
  number text check (number ~ '^\+\d{1,18}$'),
  website text,
  note text not null check (char_length(note) <= 200),
  saved_at timestamptz not null,
  -- The friend's referral that this was copied from. A copy outlives it, so this is no foreign key.
  copy_of uuid,
  claim_code text not null unique,
  -- What users.phone_hash is for whoever has verified this number.
  phone_hashes text[] not null,

  state text not null check (state in ('private', 'pending', 'verified', 'rejected')),
  text text not null check (char_length(text) <= 500),
  hired boolean not null,
  shared_at timestamptz,
  spam_reason text,
  fingerprint text,
  barred_by text check (barred_by in ('professional', 'operator')),

  -- Verified, and the author is active.
  live boolean not null default false,
  -- Of the name and the text, never of the note.
  words text not null,
  -- Equal for referrals that show as one.
  contact_key bigint generated always as
    (coalesce(substr(number, 2)::bigint, -(('x' || left(md5(id::text), 14))::bit(56)::bigint))) stored,

  check (num_nonnulls(phone, website) > 0),
  check (state not in ('pending', 'verified') or hired and char_length(text) >= 10 and shared_at is not null)
) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);
create index referrals_by_author on referrals (author_id, saved_at, id);
create unique index one_shared_referral on referrals (author_id, number)
  where state in ('pending', 'verified');
create index referrals_live on referrals (author_id) include (contact_key, shared_at, category)
  where live;
create index referrals_by_contact on referrals (contact_key) where live;
create index referrals_by_number on referrals using gin (phone_hashes) where live;
-- A misspelt word is looked up in hundreds of spellings, and each would read a pending list anew.
create index referrals_by_word on referrals using gin (array_to_tsvector(string_to_array(words, ' ')))
  with (fastupdate = off) where live;
create index referrals_pending on referrals (shared_at) where state = 'pending';

-- FOR SHARE waits for a deletion or suspension that is under way, and holds off the next.
create function referral_is_live() returns trigger language plpgsql as $$
begin
  select new.state = 'verified' and status = 'active' into new.live
    from users where id = new.author_id for share;
  return new;
end $$;
create trigger referral_is_live before insert or update of state on referrals
  for each row execute function referral_is_live();

create function refresh_referrals() returns trigger language plpgsql as $$
begin
  update referrals set state = state where author_id = new.id and state = 'verified';
  return null;
end $$;
create trigger refresh_referrals after update on users for each row
  when (old.status <> new.status) execute function refresh_referrals();

create table referral_claims (
  referral_id uuid not null references referrals on delete cascade,
  professional_id uuid not null references professionals on delete cascade,
  -- offered: to a copy, by the friend's confirming. declined: by the author.
  -- untold: the professional chose not to tell the author.
  state text not null check (state in ('claimed', 'offered', 'declined', 'untold')),
  created_at timestamptz not null,
  primary key (referral_id, professional_id)
);
create index referral_claims_by_professional on referral_claims (professional_id);

-- Whom an author may no longer share, as a keyed hash of author and number, website or referral.
create table referral_bars (
  key text not null,
  barred_by text not null check (barred_by in ('professional', 'operator')),
  author_id uuid not null references users on delete cascade,
  primary key (key, barred_by)
);
create index referral_bars_by_author on referral_bars (author_id);
