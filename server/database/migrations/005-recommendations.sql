create table recommendations (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users on delete cascade,
  professional_id uuid not null references professionals on delete cascade,
  service_name text not null check (char_length(service_name) <= 60),
  text text not null check (char_length(text) between 10 and 500),
  hired boolean not null,
  state text not null check (state in ('pending', 'verified', 'rejected', 'withdrawn')),
  spam_reason text check (spam_reason in ('link', 'contact', 'noise', 'pasted')),
  -- Equal for one text pasted twice.
  fingerprint text,
  created_at timestamptz not null
);
create unique index one_active_recommendation on recommendations (author_id, professional_id)
  where state in ('pending', 'verified');
create index recommendations_by_author on recommendations (author_id, created_at);
create index recommendations_by_professional on recommendations (professional_id);
create index recommendations_pending on recommendations (created_at) where state = 'pending';
