-- A profile is listed under its category and under up to two others.
alter table professionals add other_categories text[] not null default '{}'
  check (cardinality(other_categories) <= 2 and category <> all(other_categories));

drop index professionals_by_popularity, listed_by_id;
-- No ranking was quicker for it.
alter table professionals drop distant_count;
create index professionals_by_popularity on professionals (cell, live_count desc)
  include (id, user_id, radius_km, x, y, z, nearest_home, nearest_author_id,
    category, other_categories, author_squares)
  where listed and live_count > 0;
create index listed_by_id on professionals (id)
  include (user_id, radius_km, x, y, z, live_count, category, other_categories, author_squares)
  where listed;

create or replace function summarise_authors(professional uuid) returns void language plpgsql as $$
begin
  -- Two statements: the second sees all that was committed while the first waited for the row.
  perform from professionals where id = professional for no key update;
  update professionals p
  set (live_count, author_homes, author_squares, nearest_author_id, nearest_home) = (
    with authors as (
      select author_id, home from recommendations where professional_id = professional and live
    ),
    nearest as (select * from authors order by closeness(home, p.x, p.y, p.z) desc limit 1)
    select count(*),
      coalesce(array_agg(home order by home), '{}'),
      coalesce(bit_or(square_bit(home)), B'0'::bit(1024)),
      (select author_id from nearest), (select home from nearest)
    from authors
  )
  where id = professional;
end $$;

-- Each trigger takes the locks that it needs, so they may fire in any order.
create or replace function index_recommendation() returns trigger language plpgsql as $$
declare
  professional uuid := coalesce(new.professional_id, old.professional_id);
begin
  if new.live or old.live then
    -- Waits for a move that is under way, since mentions copy the professional's cell.
    perform from professionals where id = professional for no key update;
    perform index_words(
      professional, coalesce(new.author_id, old.author_id),
      new.home, case when old.live then old.words end, case when new.live then new.words end
    );
  end if;
  return null;
end $$;
