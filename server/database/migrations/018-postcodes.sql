-- The postcode areas that the operator imported, as lines in GeoNames' format. A country is read
-- and replaced only as a whole, and the digest tells a process when its index is out of date.
create table postcodes (
  country text primary key check (country ~ '^[A-Z]{2}$'),
  lines text not null,
  digest text not null generated always as (md5(lines)) stored
);
