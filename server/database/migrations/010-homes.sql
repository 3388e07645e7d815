-- Homes lie on a grid of 0.01°, so each has a number: row by row from the south, west to east.
-- The homes near a viewer are then a few runs of numbers, and a sorted list of a professional's
-- authors can be counted by binary search.
create function home_number(lat float8, lng float8) returns int language sql immutable
  return (round(lat * 100)::int + 9000) * 36000 + (round(lng * 100)::int + 18000) % 36000;

-- The cosine of the angle between a home and a unit vector.
create function closeness(home int, x float8, y float8, z float8) returns float8 language sql immutable
  return x * unit_x(home / 36000 / 100::float8 - 90, home % 36000 / 100::float8 - 180)
    + y * unit_y(home / 36000 / 100::float8 - 90, home % 36000 / 100::float8 - 180)
    + z * unit_z(home / 36000 / 100::float8 - 90);

-- Squares of 3 × 4 homes, folded onto 32 × 32 bits.
create function square_bit(home int) returns bit(1024) language sql immutable
  return B'1'::bit(1024) >> (home / 36000 / 3 % 32 * 32 + home % 36000 / 4 % 32);

drop index live_by_professional, live_by_author, professionals_by_popularity;

alter table recommendations rename x to home;
alter table recommendations
  alter home type int using home_number(asind(z), atan2d(y, home)),
  drop y,
  drop z;
create index live_by_professional on recommendations (professional_id, created_at, author_id)
  include (home) where live;
create index live_by_author on recommendations (author_id)
  include (professional_id, created_at, home) where live;

create or replace function copy_author() returns trigger language plpgsql as $$
begin
  select new.state = 'verified' and status = 'active', home_number(home_lat, home_lng)
    into new.live, new.home
    from users where id = new.author_id for share;
  return new;
end $$;

-- What the feed reads in place of a professional's live recommendations.
alter table professionals
  drop latest_author_id, drop latest_x, drop latest_y, drop latest_z,
  -- One for each author, in order.
  add author_homes int[] not null default '{}',
  add author_squares bit(1024) not null default B'0'::bit(1024),
  -- The authors who live over 50 km from the professional.
  add distant_count int not null default 0,
  -- For most viewers, this one author shows that the professional has a local recommendation.
  add nearest_author_id uuid,
  add nearest_home int;
-- Unpacking a list would take longer than searching it.
alter table professionals alter author_homes set storage external;

create function summarise_authors(professional uuid) returns void language plpgsql as $$
begin
  -- Two statements: the second sees all that was committed while the first waited for the row.
  perform from professionals where id = professional for no key update;
  update professionals p
  set (live_count, author_homes, author_squares, distant_count, nearest_author_id, nearest_home) = (
    with authors as (
      select author_id, home, closeness(home, p.x, p.y, p.z)
      from recommendations where professional_id = professional and live
    ),
    nearest as (select * from authors order by closeness desc limit 1)
    select count(*),
      coalesce(array_agg(home order by home), '{}'),
      coalesce(bit_or(square_bit(home)), B'0'::bit(1024)),
      count(*) filter (where closeness < cos(50 / 6371::float8)),
      (select author_id from nearest), (select home from nearest)
    from authors
  )
  where id = professional;
end $$;

create or replace function count_live() returns trigger language plpgsql as $$
begin
  if new.live or old.live then
    perform summarise_authors(coalesce(new.professional_id, old.professional_id));
  end if;
  return null;
end $$;

create or replace function refresh_copies() returns trigger language plpgsql as $$
begin
  -- Locked in one order, so that people who recommend the same professionals cannot deadlock.
  perform from professionals where id in (
    select professional_id from recommendations where author_id = new.id and state = 'verified'
    union all select id from professionals where user_id = new.id
  ) order by id for no key update;
  update recommendations set state = state where author_id = new.id;
  update professionals set published = published where user_id = new.id;
  return null;
end $$;

create function follow_professional() returns trigger language plpgsql as $$
begin
  perform summarise_authors(new.id);
  return null;
end $$;
create trigger follow_professional after update of lat, lng on professionals for each row
  when ((old.lat, old.lng) is distinct from (new.lat, new.lng))
  execute function follow_professional();

analyze recommendations;
select count(summarise_authors(id)) from professionals;

create index professionals_by_popularity on professionals (cell, live_count desc)
  include (id, user_id, radius_km, x, y, z, distant_count, nearest_home, nearest_author_id,
    category, author_squares)
  where listed and live_count > 0;
-- A large circle recommends thousands of professionals. The popular ones among them are looked up.
create index most_recommended on professionals (live_count desc) include (id) where listed;
create index listed_by_id on professionals (id)
  include (user_id, radius_km, x, y, z, live_count, distant_count, category, author_squares)
  where listed;
