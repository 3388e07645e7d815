-- Private names over Saved.
create table lists (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null check (char_length(name) between 1 and 60),
  created_at timestamptz not null
);
create index lists_by_owner on lists (owner_id, created_at, id);

-- An entry that leaves Saved leaves every list.
create table list_items (
  list_id uuid not null references lists on delete cascade,
  owner_id uuid not null,
  professional_id uuid,
  referral_id uuid references referrals on delete cascade,
  foreign key (owner_id, professional_id) references saved_pros on delete cascade,
  check (num_nonnulls(professional_id, referral_id) = 1)
);
create index list_items_by_list on list_items (list_id);
create unique index list_items_by_professional on list_items (professional_id, owner_id, list_id)
  where professional_id is not null;
create unique index list_items_by_referral on list_items (referral_id, list_id)
  where referral_id is not null;

-- A copy of a list as it was when sent. Once kept or dismissed it is closed and has no entries.
create table sent_lists (
  id uuid primary key,
  sender_id uuid not null references users on delete cascade,
  recipient_id uuid not null references users on delete cascade,
  list_id uuid references lists on delete set null,
  name text not null,
  sent_at timestamptz not null,
  closed boolean not null default false,
  kept_as uuid references lists on delete set null
);
create index sent_lists_by_sender on sent_lists (sender_id);
create index sent_lists_by_recipient on sent_lists (recipient_id, sent_at, id);
create index sent_lists_by_list on sent_lists (list_id);
create index sent_lists_by_copy on sent_lists (kept_as);

-- A professional, or the name and contact details of a referral.
create table sent_list_entries (
  sent_list_id uuid not null references sent_lists on delete cascade,
  position integer not null,
  professional_id uuid references professionals on delete cascade,
  referral_id uuid references referrals on delete set null,
  name text,
  category text,
  phone text,
  number text,
  website text,
  note text not null,
  primary key (sent_list_id, position),
  check (num_nonnulls(professional_id, name) = 1)
);
create index sent_list_entries_by_professional on sent_list_entries (professional_id);
create index sent_list_entries_by_referral on sent_list_entries (referral_id);

-- "Remove me" and a take-down also reach the copies that are still on their way.
create function unsend_referral() returns trigger language plpgsql as $$
begin
  delete from sent_list_entries where referral_id = new.id;
  return null;
end $$;
create trigger unsend_referral after update on referrals for each row
  when (old.barred_by is null and new.barred_by is not null) execute function unsend_referral();
