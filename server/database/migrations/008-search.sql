-- Folded words, each with a space before and after: ' burst pipe '.
alter table professionals
  add name_words text not null default '',
  add words text not null default '';
alter table recommendations add words text not null default '';

-- Which professionals a word may lead to. A word from a recommendation only names a candidate:
-- the search still checks that the viewer may see a recommendation that holds it.
create table professional_words (
  word text collate "C" not null,
  professional_id uuid not null references professionals on delete cascade,
  cell int not null,
  -- One for the profile, and one for each live recommendation that holds the word.
  mentions int not null,
  primary key (professional_id, word)
);
create index professionals_by_word on professional_words (word, cell) include (professional_id);

create function mention_words(professional uuid, mentioned text, change int) returns void
language sql as $$
  insert into professional_words (word, professional_id, cell, mentions)
    select word, id, cell, change
    from professionals, unnest(string_to_array(trim(mentioned), ' ')) as word
    where id = professional
    on conflict (professional_id, word)
    do update set mentions = professional_words.mentions + change;
  delete from professional_words
    where change < 0 and professional_id = professional and mentions = 0
      and word = any(string_to_array(trim(mentioned), ' '));
$$;

create function index_profile() returns trigger language plpgsql as $$
begin
  if new.cell <> old.cell then
    update professional_words set cell = new.cell where professional_id = new.id;
  end if;
  if new.words is distinct from old.words then
    perform mention_words(new.id, new.words, 1), mention_words(new.id, old.words, -1);
  end if;
  return null;
end $$;
create trigger index_profile after insert or update of words, lat, lng on professionals
  for each row execute function index_profile();

-- Triggers fire in name order, so count_live has locked the professional by now.
create function index_recommendation() returns trigger language plpgsql as $$
begin
  if (new.live, new.words) is distinct from (old.live, old.words) then
    perform mention_words(new.professional_id, new.words, 1) where new.live;
    perform mention_words(old.professional_id, old.words, -1) where old.live;
  end if;
  return null;
end $$;
create trigger index_recommendation after insert or update or delete on recommendations
  for each row execute function index_recommendation();
