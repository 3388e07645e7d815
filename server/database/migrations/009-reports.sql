-- A report holds no copy of what it is about, so erasing the content leaves nothing behind.
create table reports (
  id int primary key generated always as identity,
  reporter_id uuid not null references users on delete cascade,
  message_id uuid references messages on delete cascade,
  recommendation_id uuid references recommendations on delete cascade,
  reason text not null check (reason in ('spam', 'abuse', 'untrue', 'other')),
  details text not null check (char_length(details) <= 500),
  state text not null default 'open' check (state in ('open', 'dismissed', 'taken-down')),
  created_at timestamptz not null,
  check (num_nonnulls(message_id, recommendation_id) = 1),
  unique (message_id, reporter_id),
  unique (recommendation_id, reporter_id)
);
create index reports_by_reporter on reports (reporter_id);
create index reports_open on reports (id) where state = 'open';
