create table media (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('image', 'document')),
  mime text not null,
  size_bytes int not null check (size_bytes >= 0),
  name text not null,
  width int,
  height int,
  uploaded_by uuid not null references users,
  created_at timestamptz not null
);
create index media_by_uploader on media (uploaded_by);

alter table users add foreign key (photo_id) references media on delete set null;
create index users_by_photo on users (photo_id) where photo_id is not null;
