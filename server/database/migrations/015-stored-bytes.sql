-- What each account's uploads and messages take up, kept in step by the triggers below.
create table stored_bytes (
  user_id uuid primary key references users,
  bytes bigint not null
);

-- A message costs its row as well as its text. A quote counts as the longest that it can be.
create function message_bytes(kind text, body text) returns int language sql immutable
  return case kind when 'erased' then 0 when 'quote' then 4200 else 200 + octet_length(body) end;

-- For each statement, so that erasing a million messages updates the count once.
create function count_message_bytes() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    update stored_bytes set bytes = bytes - freed
    from (select sender_id, sum(message_bytes(kind, text)) as freed from old_rows group by 1) gone
    where user_id = sender_id;
  end if;
  if tg_op <> 'DELETE' then
    insert into stored_bytes
    select sender_id, sum(message_bytes(kind, text)) from new_rows where kind <> 'erased' group by 1
    on conflict (user_id) do update set bytes = stored_bytes.bytes + excluded.bytes;
  end if;
  return null;
end $$;

create trigger count_added after insert on messages referencing new table as new_rows
  for each statement execute function count_message_bytes();
create trigger count_changed after update on messages
  referencing old table as old_rows new table as new_rows
  for each statement execute function count_message_bytes();
create trigger count_removed after delete on messages referencing old table as old_rows
  for each statement execute function count_message_bytes();

create function count_upload_bytes() returns trigger language plpgsql as $$
begin
  if tg_op = 'DELETE' then
    update stored_bytes set bytes = bytes - old.size_bytes where user_id = old.uploaded_by;
  else
    insert into stored_bytes values (new.uploaded_by, new.size_bytes)
    on conflict (user_id) do update set bytes = stored_bytes.bytes + excluded.bytes;
  end if;
  return null;
end $$;

create trigger count_bytes after insert or delete on media
  for each row execute function count_upload_bytes();

insert into stored_bytes
select user_id, sum(bytes) from (
  select sender_id as user_id, message_bytes(kind, text) as bytes from messages where kind <> 'erased'
  union all
  select uploaded_by, size_bytes from media
) stored group by user_id;
