-- Folded words, with spaces between them.
alter table professionals
  add name_words tsvector not null default '',
  add words text not null default '';
alter table recommendations add words text not null default '';

create index professionals_by_name on professionals using gin (name_words) where listed;

-- Which professionals a word may lead to. A word from a recommendation only names a candidate:
-- the search still checks that the viewer may see one of its sources.
create table professional_words (
  word text collate "C" not null,
  professional_id uuid not null references professionals on delete cascade,
  cell int not null,
  -- The ids of the live recommendations that hold the word, and the profile's own if it does.
  sources uuid[] not null,
  primary key (professional_id, word)
);
create index professionals_by_word on professional_words (cell, word) include (professional_id);
create index known_words on professional_words (word);

create function index_words(professional uuid, source uuid, old_words text, new_words text)
returns void language plpgsql as $$
declare
  dropped text[] := string_to_array(old_words, ' ');
begin
  if dropped is not null then
    delete from professional_words
      where professional_id = professional and word = any(dropped) and sources = array[source];
    update professional_words set sources = array_remove(sources, source)
      where professional_id = professional and word = any(dropped);
  end if;
  insert into professional_words as known (word, professional_id, cell, sources)
    select added, id, cell, array[source]
    from professionals, unnest(string_to_array(new_words, ' ')) as added
    where id = professional
    on conflict (professional_id, word) do update set sources = source || known.sources;
end $$;

create function index_profile() returns trigger language plpgsql as $$
begin
  if new.cell <> old.cell then
    update professional_words set cell = new.cell where professional_id = new.id;
  end if;
  if new.words is distinct from old.words then
    perform index_words(new.id, new.id, old.words, new.words);
  end if;
  return null;
end $$;
create trigger index_profile after insert or update of words, lat, lng on professionals
  for each row execute function index_profile();

-- Triggers fire in name order, so count_live has locked the professional by now.
create function index_recommendation() returns trigger language plpgsql as $$
declare
  old_words text := case when old.live then old.words end;
  new_words text := case when new.live then new.words end;
begin
  if new_words is distinct from old_words then
    perform index_words(
      coalesce(new.professional_id, old.professional_id), coalesce(new.id, old.id),
      old_words, new_words
    );
  end if;
  return null;
end $$;
create trigger index_recommendation after insert or update or delete on recommendations
  for each row execute function index_recommendation();
