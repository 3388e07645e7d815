-- Columns that the feed reads in place of joins. Triggers keep them in step inside the
-- transaction of each write, so the feed is always fresh and no feature can forget them.

create function unit_x(lat float8, lng float8) returns float8 language sql immutable
  return cos(radians(lat)) * cos(radians(lng));
create function unit_y(lat float8, lng float8) returns float8 language sql immutable
  return cos(radians(lat)) * sin(radians(lng));
create function unit_z(lat float8) returns float8 language sql immutable
  return sin(radians(lat));

alter table professionals
  add x float8 generated always as (unit_x(lat, lng)) stored,
  add y float8 generated always as (unit_y(lat, lng)) stored,
  add z float8 generated always as (unit_z(lat)) stored,
  -- The 1° square that holds the professional.
  add cell int generated always as
    ((floor(lat)::int + 90) * 360 + (floor(lng)::int + 180) % 360) stored,
  -- Published, and the owner is active.
  add listed boolean not null default false,
  add live_count int not null default 0,
  -- The author of the latest live recommendation, and their home. For most viewers this one
  -- shows that the professional has a local recommendation, with no further look-up.
  add latest_author_id uuid,
  add latest_x float8,
  add latest_y float8,
  add latest_z float8;

alter table recommendations
  -- Verified, and the author is active.
  add live boolean not null default false,
  -- The author's home today.
  add x float8,
  add y float8,
  add z float8;

create index professionals_by_popularity on professionals (cell, live_count desc)
  include (id, user_id, category, radius_km, x, y, z, latest_author_id, latest_x, latest_y, latest_z)
  where listed and live_count > 0;
create index live_by_professional on recommendations (professional_id, created_at, author_id)
  include (x, y, z) where live;
create index live_by_author on recommendations (author_id) include (professional_id) where live;

-- Index-only scans need a fresh visibility map.
alter table professionals set (autovacuum_vacuum_scale_factor = 0.01);
alter table recommendations set (
  autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002
);

-- FOR SHARE waits for a move or deletion that is under way, and holds off the next.
create function copy_author() returns trigger language plpgsql as $$
begin
  select new.state = 'verified' and status = 'active',
         unit_x(home_lat, home_lng), unit_y(home_lat, home_lng), unit_z(home_lat)
    into new.live, new.x, new.y, new.z
    from users where id = new.author_id for share;
  return new;
end $$;
create trigger copy_author before insert or update of state on recommendations
  for each row execute function copy_author();

create function copy_owner() returns trigger language plpgsql as $$
begin
  select new.published and status = 'active' into new.listed
    from users where id = new.user_id for share;
  return new;
end $$;
create trigger copy_owner before insert or update of published on professionals
  for each row execute function copy_owner();

create function refresh_copies() returns trigger language plpgsql as $$
begin
  update recommendations set state = state where author_id = new.id;
  update professionals set published = published where user_id = new.id;
  return null;
end $$;
create trigger refresh_copies after update on users for each row
  when ((old.status, old.home_lat, old.home_lng)
    is distinct from (new.status, new.home_lat, new.home_lng))
  execute function refresh_copies();

create function count_live() returns trigger language plpgsql as $$
declare
  change int := coalesce(new.live, false)::int - coalesce(old.live, false)::int;
  professional uuid := coalesce(new.professional_id, old.professional_id);
begin
  if new.live or old.live then
    -- Two statements: the second sees all that was committed while the first waited for the row.
    update professionals set live_count = live_count + change where id = professional;
    update professionals set (latest_author_id, latest_x, latest_y, latest_z) = (
      select author_id, x, y, z from recommendations
      where professional_id = professional and live order by created_at desc limit 1
    ) where id = professional;
  end if;
  return null;
end $$;
create trigger count_live after insert or update or delete on recommendations
  for each row execute function count_live();
