-- A professional can end an open quote early. Clients are told that it has expired.
alter table quotes
  drop constraint quotes_state_check,
  add constraint quotes_state_check check (state in ('sent', 'accepted', 'declined', 'withdrawn'));
