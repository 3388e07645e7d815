-- An ask to the whole circle has no row for each friend: `sent_asks` works them out when read.
create table asks (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  text text not null check (char_length(text) between 10 and 300),
  category text,
  code text not null unique,
  to_everyone boolean not null,
  closed boolean not null default false,
  created_at timestamptz not null,
  closes_at timestamptz not null
);
create index asks_by_author on asks (author_id, created_at, id);
create index asks_by_end on asks (closes_at) where not closed;

create table ask_recipients (
  ask_id uuid not null references asks on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (ask_id, user_id)
);
create index ask_recipients_by_user on ask_recipients (user_id);

-- A friend has seen the ask, and may have hidden it. The asker never learns of either.
create table ask_marks (
  ask_id uuid not null references asks on delete cascade,
  user_id uuid not null references users on delete cascade,
  hidden boolean not null,
  primary key (ask_id, user_id)
);
create index ask_marks_by_user on ask_marks (user_id);

-- It names the professional, not the recommendation, and so outlives a rewording of that.
create table answers (
  id uuid primary key default gen_random_uuid(),
  ask_id uuid not null references asks on delete cascade,
  author_id uuid not null references users on delete cascade,
  professional_id uuid references professionals on delete cascade,
  referral_id uuid references referrals on delete cascade,
  text text not null default '' check (char_length(text) <= 300),
  way text not null check (way in ('asked', 'link', 'joined')),
  seen boolean not null default false,
  thanked boolean not null default false,
  created_at timestamptz not null,
  check (num_nonnulls(professional_id, referral_id) = 1)
);
create unique index one_answer on answers (ask_id, author_id, coalesce(professional_id, referral_id));
create index answers_by_author on answers (author_id);
create index answers_by_professional on answers (professional_id) where professional_id is not null;
create index answers_by_referral on answers (referral_id) where referral_id is not null;
create index answers_unseen on answers (created_at) where not seen;

-- Each ask, with each `user_id` that it reaches today. A block ends a connection.
create view sent_asks as
select friends.user_id, k.*
from asks k
join friends on friends.friend_id = k.author_id
join users author on author.id = k.author_id and author.status = 'active'
where k.to_everyone
  or exists (select from ask_recipients where ask_id = k.id and user_id = friends.user_id);

-- The answers that stand today. `reaches_asker` is false if they have a block with the professional.
create view standing_answers as
select a.*, k.author_id as asker_id, r.id as recommendation_id,
  c.state = 'accepted' as in_circle,
  case when c.state = 'accepted' and coalesce(r.live, f.live) then coalesce(r.text, f.text) end as words,
  not exists (select from barred where user_id = k.author_id and other_id = p.user_id) as reaches_asker
from answers a
join asks k on k.id = a.ask_id
join users asker on asker.id = k.author_id and asker.status = 'active'
join users author on author.id = a.author_id and author.status = 'active'
join connections c
  on c.user_a = least(a.author_id, k.author_id) and c.user_b = greatest(a.author_id, k.author_id)
left join professionals p on p.id = a.professional_id
left join referrals f on f.id = a.referral_id
left join lateral (
  select id, text, live, state, taken_down from recommendations
  where author_id = a.author_id and professional_id = a.professional_id
  order by state in ('pending', 'verified') desc, created_at desc limit 1
) r on true
where (c.state = 'accepted' or a.way = 'link' and c.state <> 'removed')
  and not exists (select from barred where user_id = k.author_id and other_id = a.author_id)
  and (a.way <> 'joined' or coalesce(r.live, f.live))
  and p.listed is not false and f.barred_by is null
  and (r.state = 'withdrawn' or r.taken_down) is not true;

-- "How did it go?" An ended one stays, so that `subject` is never asked about twice.
create table reminders (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  subject text not null,
  professional_id uuid references professionals on delete cascade,
  answer_id uuid references answers on delete set null,
  due_at timestamptz not null,
  called boolean not null default false,
  ended boolean not null default false,
  unique (user_id, subject)
);
create index reminders_by_professional on reminders (professional_id);
create index reminders_by_answer on reminders (answer_id);

-- The one address that is kept readable. What happened up to `told_until` needs no mail.
create table notice_addresses (
  user_id uuid primary key references users on delete cascade,
  address text not null,
  language text not null,
  token text not null unique,
  told_until timestamptz not null,
  mailed_at timestamptz
);
