-- Which tokeniser the `words` columns are by, and how far a rebuild for it has come.
-- With no row, as after this migration, the next start rebuilds them.
create table word_index (
  only_row boolean primary key default true check (only_row),
  version text not null,
  tables_left text[] not null,
  after_id uuid
);

-- A name's words are mentions too, marked with "@".
alter table professionals drop name_words;

-- Rewriting a recommendation's words changes no count.
drop trigger count_live on recommendations;
create trigger count_live after insert or delete on recommendations
  for each row execute function count_live();
create trigger recount_live after update on recommendations
  for each row when (old.words = new.words or (old.live, old.home) is distinct from (new.live, new.home))
  execute function count_live();
