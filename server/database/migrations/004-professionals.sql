create table professionals (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users on delete cascade,
  category text not null,
  bio text not null check (char_length(bio) <= 1000),
  -- Each is { name, priceMinor, currency, unit }, with the price in whole minor units.
  services jsonb not null check (
    jsonb_array_length(services) <= 50
    and not services @? '$[*] ? (@.priceMinor < 0 || @.priceMinor.floor() != @.priceMinor
      || !(@.currency like_regex "^[A-Z]{3}$") || !(@.name like_regex "^.{1,60}$")
      || !(@.unit like_regex "^(fixed|hour|visit|from)$"))'
  ),
  social_links jsonb not null check (jsonb_array_length(social_links) <= 6),
  lat float8 not null check (lat between -90 and 90),
  lng float8 not null check (lng between -180 and 180),
  area_label text not null,
  radius_km float8 not null check (radius_km between 1 and 100),
  published boolean not null,
  slug text not null unique,
  created_at timestamptz not null,
  check (not published or jsonb_array_length(services) > 0)
);

create table gallery_images (
  professional_id uuid not null references professionals on delete cascade,
  media_id uuid primary key references media on delete cascade,
  upload_order int not null,
  featured_order int not null
);
create index gallery_by_professional on gallery_images (professional_id);

create table entitlements (
  purchase_id text primary key,
  user_id uuid not null references users on delete cascade,
  product_id text not null,
  platform text not null check (platform in ('ios', 'android')),
  expires_at timestamptz not null
);
create index entitlements_by_user on entitlements (user_id, expires_at);

create table saved_pros (
  user_id uuid not null references users on delete cascade,
  professional_id uuid not null references professionals on delete cascade,
  note text not null default '' check (char_length(note) <= 200),
  saved_at timestamptz not null,
  -- False if the profile was closed when it was saved, and the user could not say whose it is.
  knows_name boolean not null default true,
  primary key (user_id, professional_id)
);
create index saved_by_professional on saved_pros (professional_id);
