drop function index_words;
drop table professional_words;

-- Each word of a profile or of a live recommendation. A row carries its author and their home,
-- so an index alone shows whether a viewer may see it. A profile's own words have no author.
create table mentions (
  professional_id uuid not null,
  author_id uuid,
  home int,
  -- The professional's.
  cell int not null,
  word text collate "C" not null
) with (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

insert into mentions
  select professional_id, author_id, home, cell, word
  from (
    select r.professional_id, r.author_id, r.home, p.cell, r.words
    from recommendations r join professionals p on p.id = r.professional_id where r.live
    union all
    select id, null, null, cell, words from professionals
  ) texts, string_to_table(words, ' ') as word;

create index mentions_by_professional on mentions (professional_id, word) include (author_id, home);
create index mentions_by_cell on mentions (cell, word) include (professional_id, author_id, home);
create index known_words on mentions (word);
alter table mentions add foreign key (professional_id) references professionals on delete cascade;

create function index_words(
  professional uuid, author uuid, author_home int, old_words text, new_words text
) returns void language plpgsql as $$
begin
  delete from mentions
    where professional_id = professional and word = any(string_to_array(old_words, ' '))
      and author_id is not distinct from author;
  insert into mentions
    select p.id, author, author_home, p.cell, word
    from professionals p, string_to_table(new_words, ' ') as word
    where p.id = professional;
end $$;

create or replace function index_profile() returns trigger language plpgsql as $$
begin
  if new.cell <> old.cell then
    update mentions set cell = new.cell where professional_id = new.id;
  end if;
  if new.words is distinct from old.words then
    perform index_words(new.id, null, null, old.words, new.words);
  end if;
  return null;
end $$;

-- Triggers fire in name order, so count_live has locked the professional by now.
create or replace function index_recommendation() returns trigger language plpgsql as $$
begin
  if new.live or old.live then
    perform index_words(
      coalesce(new.professional_id, old.professional_id), coalesce(new.author_id, old.author_id),
      new.home, case when old.live then old.words end, case when new.live then new.words end
    );
  end if;
  return null;
end $$;
