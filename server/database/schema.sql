-- Today's schema, for reading. `npm run schema` writes it from the migrations, which say why.

CREATE TABLE answers (
  id uuid not null default gen_random_uuid(),
  ask_id uuid not null,
  author_id uuid not null,
  professional_id uuid,
  referral_id uuid,
  text text not null default ''::text,
  way text not null,
  seen boolean not null default false,
  thanked boolean not null default false,
  created_at timestamp with time zone not null,
  PRIMARY KEY (id),
  FOREIGN KEY (ask_id) REFERENCES asks(id) ON DELETE CASCADE,
  FOREIGN KEY (author_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE CASCADE,
  FOREIGN KEY (referral_id) REFERENCES referrals(id) ON DELETE CASCADE,
  CHECK (num_nonnulls(professional_id, referral_id) = 1),
  CHECK (char_length(text) <= 300),
  CHECK (way = ANY (ARRAY['asked'::text, 'link'::text, 'joined'::text]))
);
CREATE INDEX answers_by_author ON answers USING btree (author_id);
CREATE INDEX answers_by_professional ON answers USING btree (professional_id) WHERE professional_id IS NOT NULL;
CREATE INDEX answers_by_referral ON answers USING btree (referral_id) WHERE referral_id IS NOT NULL;
CREATE INDEX answers_unseen ON answers USING btree (created_at) WHERE NOT seen;
CREATE UNIQUE INDEX one_answer ON answers USING btree (ask_id, author_id, COALESCE(professional_id, referral_id));

CREATE TABLE ask_marks (
  ask_id uuid not null,
  user_id uuid not null,
  hidden boolean not null,
  PRIMARY KEY (ask_id, user_id),
  FOREIGN KEY (ask_id) REFERENCES asks(id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX ask_marks_by_user ON ask_marks USING btree (user_id);

CREATE TABLE ask_recipients (
  ask_id uuid not null,
  user_id uuid not null,
  PRIMARY KEY (ask_id, user_id),
  FOREIGN KEY (ask_id) REFERENCES asks(id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX ask_recipients_by_user ON ask_recipients USING btree (user_id);

CREATE TABLE asks (
  id uuid not null,
  author_id uuid not null,
  text text not null,
  category text,
  code text not null,
  to_everyone boolean not null,
  closed boolean not null default false,
  created_at timestamp with time zone not null,
  closes_at timestamp with time zone not null,
  UNIQUE (code),
  PRIMARY KEY (id),
  FOREIGN KEY (author_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (char_length(text) >= 10 AND char_length(text) <= 300)
);
CREATE INDEX asks_by_author ON asks USING btree (author_id, created_at, id);
CREATE INDEX asks_by_end ON asks USING btree (closes_at) WHERE NOT closed;

CREATE TABLE blocks (
  blocker_id uuid not null,
  blocked_id uuid not null,
  created_at timestamp with time zone not null,
  PRIMARY KEY (blocker_id, blocked_id),
  FOREIGN KEY (blocked_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (blocker_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks USING btree (blocked_id, blocker_id);

CREATE TABLE connections (
  id uuid not null default gen_random_uuid(),
  user_a uuid not null,
  user_b uuid not null,
  state text not null,
  requested_by uuid not null,
  created_at timestamp with time zone not null,
  PRIMARY KEY (id),
  FOREIGN KEY (user_a) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (user_b) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (user_a < user_b),
  CHECK (requested_by = user_a OR requested_by = user_b),
  CHECK (state = ANY (ARRAY['pending'::text, 'accepted'::text, 'declined'::text, 'removed'::text]))
);
CREATE INDEX connections_by_b ON connections USING btree (user_b, user_a) INCLUDE (state);
CREATE UNIQUE INDEX connections_by_a ON connections USING btree (user_a, user_b) INCLUDE (state);

CREATE TABLE conversations (
  id uuid not null default gen_random_uuid(),
  seeker_id uuid not null,
  provider_id uuid not null,
  professional_id uuid,
  last_seq integer not null default 0,
  last_message_at timestamp with time zone not null,
  seeker_read_seq integer not null default 0,
  provider_read_seq integer not null default 0,
  UNIQUE (seeker_id, provider_id),
  PRIMARY KEY (id),
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE SET NULL,
  FOREIGN KEY (provider_id) REFERENCES users(id),
  FOREIGN KEY (seeker_id) REFERENCES users(id),
  CHECK (seeker_id <> provider_id)
);
CREATE INDEX conversations_by_professional ON conversations USING btree (professional_id);
CREATE INDEX conversations_by_provider ON conversations USING btree (provider_id);

CREATE TABLE entitlements (
  purchase_id text not null,
  user_id uuid not null,
  product_id text not null,
  platform text not null,
  expires_at timestamp with time zone not null,
  PRIMARY KEY (purchase_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (platform = ANY (ARRAY['ios'::text, 'android'::text]))
);
CREATE INDEX entitlements_by_user ON entitlements USING btree (user_id, expires_at);

CREATE TABLE gallery_images (
  professional_id uuid not null,
  media_id uuid not null,
  upload_order integer not null,
  featured_order integer not null,
  PRIMARY KEY (media_id),
  FOREIGN KEY (media_id) REFERENCES media(id) ON DELETE CASCADE,
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE CASCADE
);
CREATE INDEX gallery_by_professional ON gallery_images USING btree (professional_id);

CREATE TABLE installation (
  singleton boolean not null default true,
  mode text not null,
  signing_key bytea not null,
  hashing_key bytea not null,
  PRIMARY KEY (singleton),
  CHECK (mode = ANY (ARRAY['real'::text, 'demo'::text, 'test'::text])),
  CHECK (singleton)
);

CREATE TABLE invites (
  user_id uuid not null,
  code text not null,
  UNIQUE (code),
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);

CREATE TABLE list_items (
  list_id uuid not null,
  owner_id uuid not null,
  professional_id uuid,
  referral_id uuid,
  FOREIGN KEY (list_id) REFERENCES lists(id) ON DELETE CASCADE,
  FOREIGN KEY (owner_id, professional_id) REFERENCES saved_pros(user_id, professional_id) ON DELETE CASCADE,
  FOREIGN KEY (referral_id) REFERENCES referrals(id) ON DELETE CASCADE,
  CHECK (num_nonnulls(professional_id, referral_id) = 1)
);
CREATE INDEX list_items_by_list ON list_items USING btree (list_id);
CREATE UNIQUE INDEX list_items_by_professional ON list_items USING btree (professional_id, owner_id, list_id) WHERE professional_id IS NOT NULL;
CREATE UNIQUE INDEX list_items_by_referral ON list_items USING btree (referral_id, list_id) WHERE referral_id IS NOT NULL;

CREATE TABLE lists (
  id uuid not null,
  owner_id uuid not null,
  name text not null,
  created_at timestamp with time zone not null,
  PRIMARY KEY (id),
  FOREIGN KEY (owner_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (char_length(name) >= 1 AND char_length(name) <= 60)
);
CREATE INDEX lists_by_owner ON lists USING btree (owner_id, created_at, id);

CREATE TABLE lookups (
  id uuid not null default gen_random_uuid(),
  sender_id uuid not null,
  identifier_hash text not null,
  typed text not null,
  closed boolean not null default false,
  created_at timestamp with time zone not null,
  UNIQUE (sender_id, identifier_hash),
  PRIMARY KEY (id),
  FOREIGN KEY (sender_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX lookups_by_age ON lookups USING btree (created_at);
CREATE INDEX lookups_by_identifier ON lookups USING btree (identifier_hash);

CREATE TABLE media (
  id uuid not null default gen_random_uuid(),
  kind text not null,
  mime text not null,
  size_bytes integer not null,
  name text not null,
  width integer,
  height integer,
  uploaded_by uuid not null,
  created_at timestamp with time zone not null,
  PRIMARY KEY (id),
  FOREIGN KEY (uploaded_by) REFERENCES users(id),
  CHECK (kind = ANY (ARRAY['image'::text, 'document'::text])),
  CHECK (size_bytes >= 0)
);
CREATE INDEX media_by_uploader ON media USING btree (uploaded_by);
CREATE TRIGGER count_bytes AFTER INSERT OR DELETE ON media FOR EACH ROW EXECUTE FUNCTION count_upload_bytes();

CREATE TABLE mentions (
  professional_id uuid not null,
  author_id uuid,
  home integer,
  cell integer not null,
  word text collate "C" not null,
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE CASCADE
) WITH (autovacuum_vacuum_scale_factor=0.002, autovacuum_vacuum_insert_scale_factor=0.002);
CREATE INDEX known_words ON mentions USING btree (word);
CREATE INDEX mentions_by_cell ON mentions USING btree (cell, word) INCLUDE (professional_id, author_id, home);
CREATE INDEX mentions_by_professional ON mentions USING btree (professional_id, word) INCLUDE (author_id, home);

CREATE TABLE messages (
  id uuid not null,
  conversation_id uuid not null,
  seq integer not null,
  sender_id uuid not null,
  kind text not null,
  text text not null default ''::text,
  media_id uuid,
  quote_id uuid,
  created_at timestamp with time zone not null,
  UNIQUE (conversation_id, seq),
  PRIMARY KEY (id),
  FOREIGN KEY (conversation_id) REFERENCES conversations(id) ON DELETE CASCADE,
  FOREIGN KEY (media_id) REFERENCES media(id) ON DELETE SET NULL,
  FOREIGN KEY (quote_id) REFERENCES quotes(id) ON DELETE SET NULL,
  FOREIGN KEY (sender_id) REFERENCES users(id),
  CHECK (kind = ANY (ARRAY['text'::text, 'image'::text, 'document'::text, 'quote'::text, 'decision'::text, 'erased'::text])),
  CHECK (seq > 0),
  CHECK (char_length(text) <= 4000)
);
CREATE INDEX messages_by_media ON messages USING btree (media_id) WHERE media_id IS NOT NULL;
CREATE INDEX messages_by_quote ON messages USING btree (quote_id) WHERE quote_id IS NOT NULL;
CREATE INDEX messages_by_sender ON messages USING btree (sender_id);
CREATE TRIGGER count_added AFTER INSERT ON messages REFERENCING NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION count_message_bytes();
CREATE TRIGGER count_changed AFTER UPDATE ON messages REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION count_message_bytes();
CREATE TRIGGER count_removed AFTER DELETE ON messages REFERENCING OLD TABLE AS old_rows FOR EACH STATEMENT EXECUTE FUNCTION count_message_bytes();

CREATE TABLE notice_addresses (
  user_id uuid not null,
  address text not null,
  language text not null,
  token text not null,
  told_until timestamp with time zone not null,
  mailed_at timestamp with time zone,
  UNIQUE (token),
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);

CREATE TABLE one_time_codes (
  identifier_hash text not null,
  purpose text not null,
  code_hash text not null,
  wrong_tries integer not null default 0,
  expires_at timestamp with time zone not null,
  asker_hash text not null default ''::text,
  PRIMARY KEY (identifier_hash, purpose, asker_hash)
);

CREATE TABLE postcodes (
  country text not null,
  lines text not null,
  digest text not null generated always as (md5(lines)) stored,
  PRIMARY KEY (country),
  CHECK (country ~ '^[A-Z]{2}$'::text)
);

CREATE TABLE professionals (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  category text not null,
  bio text not null,
  services jsonb not null,
  social_links jsonb not null,
  lat double precision not null,
  lng double precision not null,
  area_label text not null,
  radius_km double precision not null,
  published boolean not null,
  slug text not null,
  created_at timestamp with time zone not null,
  x double precision generated always as (unit_x(lat, lng)) stored,
  y double precision generated always as (unit_y(lat, lng)) stored,
  z double precision generated always as (unit_z(lat)) stored,
  cell integer generated always as (((((floor(lat))::integer + 90) * 360) + (((floor(lng))::integer + 180) % 360))) stored,
  listed boolean not null default false,
  live_count integer not null default 0,
  words text not null default ''::text,
  author_homes integer[] not null default '{}'::integer[],
  author_squares bit(1024) not null default '0'::bit(1024),
  nearest_author_id uuid,
  nearest_home integer,
  other_categories text[] not null default '{}'::text[],
  taken_down boolean not null default false,
  UNIQUE (slug),
  UNIQUE (user_id),
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (char_length(bio) <= 1000),
  CHECK (NOT published OR jsonb_array_length(services) > 0),
  CHECK (cardinality(other_categories) <= 2 AND (category <> ALL (other_categories))),
  CHECK (lat >= '-90'::integer::double precision AND lat <= 90::double precision),
  CHECK (lng >= '-180'::integer::double precision AND lng <= 180::double precision),
  CHECK (radius_km >= 1::double precision AND radius_km <= 100::double precision),
  CHECK (jsonb_array_length(services) <= 50 AND NOT services @? '$[*]?((((@."priceMinor" < 0 || @."priceMinor".floor() != @."priceMinor") || !(@."currency" like_regex "^[A-Z]{3}$")) || !(@."name" like_regex "^.{1,60}$")) || !(@."unit" like_regex "^(fixed|hour|visit|from)$"))'::jsonpath),
  CHECK (jsonb_array_length(social_links) <= 6),
  CHECK (NOT (taken_down AND published))
) WITH (autovacuum_vacuum_scale_factor=0.01);
CREATE INDEX listed_by_id ON professionals USING btree (id) INCLUDE (user_id, radius_km, x, y, z, live_count, category, other_categories, author_squares) WHERE listed;
CREATE INDEX most_recommended ON professionals USING btree (live_count DESC) INCLUDE (id) WHERE listed;
CREATE INDEX professionals_by_popularity ON professionals USING btree (cell, live_count DESC) INCLUDE (id, user_id, radius_km, x, y, z, nearest_home, nearest_author_id, category, other_categories, author_squares) WHERE listed AND live_count > 0;
CREATE TRIGGER copy_owner BEFORE INSERT OR UPDATE OF published ON professionals FOR EACH ROW EXECUTE FUNCTION copy_owner();
CREATE TRIGGER follow_professional AFTER UPDATE OF lat, lng ON professionals FOR EACH ROW WHEN (old.lat IS DISTINCT FROM new.lat OR old.lng IS DISTINCT FROM new.lng) EXECUTE FUNCTION follow_professional();
CREATE TRIGGER index_profile AFTER INSERT OR UPDATE OF words, lat, lng ON professionals FOR EACH ROW EXECUTE FUNCTION index_profile();

CREATE TABLE quota_uses (
  key text not null,
  amount integer not null,
  expires_at timestamp with time zone not null
);
CREATE INDEX quota_uses_by_key ON quota_uses USING btree (key, expires_at);

CREATE TABLE quotes (
  id uuid not null default gen_random_uuid(),
  conversation_id uuid not null,
  description text not null,
  amount_minor bigint not null,
  currency text not null,
  valid_days integer not null,
  state text not null,
  created_at timestamp with time zone not null,
  PRIMARY KEY (id),
  FOREIGN KEY (conversation_id) REFERENCES conversations(id) ON DELETE CASCADE,
  CHECK (amount_minor > 0),
  CHECK (currency ~ '^[A-Z]{3}$'::text),
  CHECK (state = ANY (ARRAY['sent'::text, 'accepted'::text, 'declined'::text, 'withdrawn'::text])),
  CHECK (valid_days >= 1 AND valid_days <= 60)
);
CREATE INDEX quotes_by_conversation ON quotes USING btree (conversation_id);

CREATE TABLE recommendations (
  id uuid not null default gen_random_uuid(),
  author_id uuid not null,
  professional_id uuid not null,
  service_name text not null,
  text text not null,
  hired boolean not null,
  state text not null,
  spam_reason text,
  fingerprint text,
  created_at timestamp with time zone not null,
  live boolean not null default false,
  home integer,
  words text not null default ''::text,
  taken_down boolean not null default false,
  PRIMARY KEY (id),
  FOREIGN KEY (author_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE CASCADE,
  CHECK (char_length(service_name) <= 60),
  CHECK (spam_reason = ANY (ARRAY['link'::text, 'contact'::text, 'noise'::text, 'pasted'::text, 'taken-down'::text])),
  CHECK (state = ANY (ARRAY['pending'::text, 'verified'::text, 'rejected'::text, 'withdrawn'::text])),
  CHECK (char_length(text) >= 10 AND char_length(text) <= 500)
) WITH (autovacuum_vacuum_scale_factor=0.002, autovacuum_vacuum_insert_scale_factor=0.002);
CREATE INDEX live_by_author ON recommendations USING btree (author_id) INCLUDE (professional_id, created_at, home) WHERE live;
CREATE INDEX live_by_professional ON recommendations USING btree (professional_id, created_at, author_id) INCLUDE (home) WHERE live;
CREATE INDEX recommendations_by_author ON recommendations USING btree (author_id, created_at);
CREATE INDEX recommendations_by_professional ON recommendations USING btree (professional_id);
CREATE INDEX recommendations_pending ON recommendations USING btree (created_at) WHERE state = 'pending'::text;
CREATE UNIQUE INDEX one_active_recommendation ON recommendations USING btree (author_id, professional_id) WHERE state = ANY (ARRAY['pending'::text, 'verified'::text]);
CREATE TRIGGER copy_author BEFORE INSERT OR UPDATE OF state ON recommendations FOR EACH ROW EXECUTE FUNCTION copy_author();
CREATE TRIGGER count_live AFTER INSERT OR DELETE ON recommendations FOR EACH ROW EXECUTE FUNCTION count_live();
CREATE TRIGGER index_recommendation AFTER INSERT OR DELETE OR UPDATE ON recommendations FOR EACH ROW EXECUTE FUNCTION index_recommendation();
CREATE TRIGGER recount_live AFTER UPDATE ON recommendations FOR EACH ROW WHEN (old.words = new.words OR old.live IS DISTINCT FROM new.live OR old.home IS DISTINCT FROM new.home) EXECUTE FUNCTION count_live();

CREATE TABLE referral_bars (
  key text not null,
  barred_by text not null,
  author_id uuid not null,
  PRIMARY KEY (key, barred_by),
  FOREIGN KEY (author_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (barred_by = ANY (ARRAY['professional'::text, 'operator'::text]))
);
CREATE INDEX referral_bars_by_author ON referral_bars USING btree (author_id);

CREATE TABLE referral_claims (
  referral_id uuid not null,
  professional_id uuid not null,
  state text not null,
  created_at timestamp with time zone not null,
  PRIMARY KEY (referral_id, professional_id),
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE CASCADE,
  FOREIGN KEY (referral_id) REFERENCES referrals(id) ON DELETE CASCADE,
  CHECK (state = ANY (ARRAY['claimed'::text, 'offered'::text, 'declined'::text, 'untold'::text]))
);
CREATE INDEX referral_claims_by_professional ON referral_claims USING btree (professional_id);

CREATE TABLE referrals (
  id uuid not null,
  author_id uuid not null,
  name text not null,
  category text not null,
  phone text,
  number text,
  website text,
  note text not null,
  saved_at timestamp with time zone not null,
  copy_of uuid,
  claim_code text not null,
  phone_hashes text[] not null,
  state text not null,
  text text not null,
  hired boolean not null,
  shared_at timestamp with time zone,
  spam_reason text,
  fingerprint text,
  barred_by text,
  live boolean not null default false,
  words text not null,
  contact_key bigint generated always as (COALESCE((substr(number, 2))::bigint, (- ((('x'::text || "left"(md5((id)::text), 14)))::bit(56))::bigint))) stored,
  UNIQUE (claim_code),
  PRIMARY KEY (id),
  FOREIGN KEY (author_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (barred_by = ANY (ARRAY['professional'::text, 'operator'::text])),
  CHECK (num_nonnulls(phone, website) > 0),
  CHECK ((state <> ALL (ARRAY['pending'::text, 'verified'::text])) OR hired AND char_length(text) >= 10 AND shared_at IS NOT NULL),
  CHECK (char_length(name) >= 1 AND char_length(name) <= 80),
  CHECK (char_length(note) <= 200),
  CHECK (number ~ '^\+\d{1,18}$'::text),
  CHECK (state = ANY (ARRAY['private'::text, 'pending'::text, 'verified'::text, 'rejected'::text])),
  CHECK (char_length(text) <= 500)
) WITH (autovacuum_vacuum_scale_factor=0.01, autovacuum_vacuum_insert_scale_factor=0.01);
CREATE INDEX referrals_by_author ON referrals USING btree (author_id, saved_at, id);
CREATE INDEX referrals_by_contact ON referrals USING btree (contact_key) WHERE live;
CREATE INDEX referrals_by_number ON referrals USING gin (phone_hashes) WHERE live;
CREATE INDEX referrals_by_word ON referrals USING gin (array_to_tsvector(string_to_array(words, ' '::text))) WITH (fastupdate=off) WHERE live;
CREATE INDEX referrals_live ON referrals USING btree (author_id) INCLUDE (contact_key, shared_at, category) WHERE live;
CREATE INDEX referrals_pending ON referrals USING btree (shared_at) WHERE state = 'pending'::text;
CREATE UNIQUE INDEX one_shared_referral ON referrals USING btree (author_id, number) WHERE state = ANY (ARRAY['pending'::text, 'verified'::text]);
CREATE TRIGGER referral_is_live BEFORE INSERT OR UPDATE OF state ON referrals FOR EACH ROW EXECUTE FUNCTION referral_is_live();
CREATE TRIGGER unsend_referral AFTER UPDATE ON referrals FOR EACH ROW WHEN (old.barred_by IS NULL AND new.barred_by IS NOT NULL) EXECUTE FUNCTION unsend_referral();

CREATE TABLE refresh_tokens (
  token_hash text not null,
  session_id uuid not null,
  generation integer not null,
  PRIMARY KEY (token_hash),
  FOREIGN KEY (session_id) REFERENCES sessions(id) ON DELETE CASCADE
);
CREATE INDEX refresh_tokens_by_session ON refresh_tokens USING btree (session_id);

CREATE TABLE reminders (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  subject text not null,
  professional_id uuid,
  answer_id uuid,
  due_at timestamp with time zone not null,
  called boolean not null default false,
  ended boolean not null default false,
  UNIQUE (user_id, subject),
  PRIMARY KEY (id),
  FOREIGN KEY (answer_id) REFERENCES answers(id) ON DELETE SET NULL,
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX reminders_by_answer ON reminders USING btree (answer_id);
CREATE INDEX reminders_by_professional ON reminders USING btree (professional_id);

CREATE TABLE reports (
  id integer not null generated as identity,
  reporter_id uuid not null,
  reason text not null,
  details text not null,
  state text not null default 'open'::text,
  created_at timestamp with time zone not null,
  kind text not null,
  target_id uuid not null,
  author_id uuid not null,
  PRIMARY KEY (id),
  FOREIGN KEY (author_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (reporter_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (char_length(details) <= 500),
  CHECK (reason = ANY (ARRAY['spam'::text, 'abuse'::text, 'untrue'::text, 'other'::text])),
  CHECK (state = ANY (ARRAY['open'::text, 'dismissed'::text, 'taken-down'::text]))
);
CREATE INDEX reports_by_author ON reports USING btree (author_id);
CREATE INDEX reports_by_reporter ON reports USING btree (reporter_id);
CREATE INDEX reports_open ON reports USING btree (id) WHERE state = 'open'::text;
CREATE UNIQUE INDEX one_open_report ON reports USING btree (kind, target_id, reporter_id) WHERE state = 'open'::text;

CREATE TABLE saved_pros (
  user_id uuid not null,
  professional_id uuid not null,
  note text not null default ''::text,
  saved_at timestamp with time zone not null,
  knows_name boolean not null default true,
  PRIMARY KEY (user_id, professional_id),
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE CASCADE,
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE,
  CHECK (char_length(note) <= 200)
);
CREATE INDEX saved_by_professional ON saved_pros USING btree (professional_id);

CREATE TABLE sent_list_entries (
  sent_list_id uuid not null,
  position integer not null,
  professional_id uuid,
  referral_id uuid,
  name text,
  category text,
  phone text,
  number text,
  website text,
  note text not null,
  PRIMARY KEY (sent_list_id, "position"),
  FOREIGN KEY (professional_id) REFERENCES professionals(id) ON DELETE CASCADE,
  FOREIGN KEY (referral_id) REFERENCES referrals(id) ON DELETE SET NULL,
  FOREIGN KEY (sent_list_id) REFERENCES sent_lists(id) ON DELETE CASCADE,
  CHECK (num_nonnulls(professional_id, name) = 1)
);
CREATE INDEX sent_list_entries_by_professional ON sent_list_entries USING btree (professional_id);
CREATE INDEX sent_list_entries_by_referral ON sent_list_entries USING btree (referral_id);

CREATE TABLE sent_lists (
  id uuid not null,
  sender_id uuid not null,
  recipient_id uuid not null,
  list_id uuid,
  name text not null,
  sent_at timestamp with time zone not null,
  closed boolean not null default false,
  kept_as uuid,
  PRIMARY KEY (id),
  FOREIGN KEY (kept_as) REFERENCES lists(id) ON DELETE SET NULL,
  FOREIGN KEY (list_id) REFERENCES lists(id) ON DELETE SET NULL,
  FOREIGN KEY (recipient_id) REFERENCES users(id) ON DELETE CASCADE,
  FOREIGN KEY (sender_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX sent_lists_by_copy ON sent_lists USING btree (kept_as);
CREATE INDEX sent_lists_by_list ON sent_lists USING btree (list_id);
CREATE INDEX sent_lists_by_recipient ON sent_lists USING btree (recipient_id, sent_at, id);
CREATE INDEX sent_lists_by_sender ON sent_lists USING btree (sender_id);

CREATE TABLE sessions (
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  expires_at timestamp with time zone not null,
  chain_hash text,
  UNIQUE (chain_hash),
  PRIMARY KEY (id),
  FOREIGN KEY (user_id) REFERENCES users(id) ON DELETE CASCADE
);
CREATE INDEX sessions_by_expiry ON sessions USING btree (expires_at);
CREATE INDEX sessions_by_user ON sessions USING btree (user_id);

CREATE TABLE socket_io_attachments (
  id bigint not null default nextval('socket_io_attachments_id_seq'::regclass),
  created_at timestamp with time zone default now(),
  payload bytea,
  UNIQUE (id)
);

CREATE TABLE stored_bytes (
  user_id uuid not null,
  bytes bigint not null,
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users(id)
);

CREATE TABLE users (
  id uuid not null default gen_random_uuid(),
  auth_id text not null default (gen_random_uuid())::text,
  email_hash text,
  phone_hash text,
  display_name text not null default ''::text,
  photo_id uuid,
  home_lat double precision,
  home_lng double precision,
  home_label text,
  notifications jsonb not null default '{"quotes": true, "messages": true, "connections": true, "recommendations": true}'::jsonb,
  status text not null default 'active'::text,
  created_at timestamp with time zone not null,
  deletion_requested_at timestamp with time zone,
  mailbox_hash text,
  findable_by_phone boolean not null default true,
  UNIQUE (auth_id),
  UNIQUE (email_hash),
  UNIQUE (phone_hash),
  PRIMARY KEY (id),
  FOREIGN KEY (photo_id) REFERENCES media(id) ON DELETE SET NULL,
  CHECK ((home_lat IS NULL) = (home_lng IS NULL)),
  CHECK (status <> 'deleting'::text OR deletion_requested_at IS NOT NULL),
  CHECK (char_length(display_name) <= 80),
  CHECK (home_lat >= '-90'::integer::double precision AND home_lat <= 90::double precision),
  CHECK (home_lng >= '-180'::integer::double precision AND home_lng <= 180::double precision),
  CHECK (status = ANY (ARRAY['active'::text, 'suspended'::text, 'deleting'::text, 'deleted'::text]))
);
CREATE INDEX users_by_mailbox ON users USING btree (mailbox_hash) WHERE mailbox_hash IS NOT NULL;
CREATE INDEX users_by_photo ON users USING btree (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX users_deleting ON users USING btree (deletion_requested_at) WHERE status = 'deleting'::text;
CREATE TRIGGER refresh_copies AFTER UPDATE ON users FOR EACH ROW WHEN (old.status IS DISTINCT FROM new.status OR old.home_lat IS DISTINCT FROM new.home_lat OR old.home_lng IS DISTINCT FROM new.home_lng) EXECUTE FUNCTION refresh_copies();
CREATE TRIGGER refresh_referrals AFTER UPDATE ON users FOR EACH ROW WHEN (old.status <> new.status) EXECUTE FUNCTION refresh_referrals();

CREATE TABLE word_index (
  only_row boolean not null default true,
  version text not null,
  tables_left text[] not null,
  after_id uuid,
  PRIMARY KEY (only_row),
  CHECK (only_row)
);

CREATE VIEW barred AS
 SELECT blocks.blocker_id AS user_id,
    blocks.blocked_id AS other_id
   FROM blocks
UNION ALL
 SELECT blocks.blocked_id AS user_id,
    blocks.blocker_id AS other_id
   FROM blocks;

CREATE VIEW friends AS
 SELECT connections.user_a AS user_id,
    connections.user_b AS friend_id
   FROM connections
  WHERE connections.state = 'accepted'::text
UNION ALL
 SELECT connections.user_b AS user_id,
    connections.user_a AS friend_id
   FROM connections
  WHERE connections.state = 'accepted'::text;

CREATE VIEW open_lookups AS
 SELECT l.id,
    l.sender_id,
    u.id AS recipient_id,
    l.created_at
   FROM lookups l
     JOIN users u ON l.identifier_hash = u.email_hash OR l.identifier_hash = u.phone_hash
  WHERE NOT l.closed AND (u.findable_by_phone OR l.identifier_hash = u.email_hash);

CREATE VIEW sent_asks AS
 SELECT friends.user_id,
    k.id,
    k.author_id,
    k.text,
    k.category,
    k.code,
    k.to_everyone,
    k.closed,
    k.created_at,
    k.closes_at
   FROM asks k
     JOIN friends ON friends.friend_id = k.author_id
     JOIN users author ON author.id = k.author_id AND author.status = 'active'::text
  WHERE k.to_everyone OR (EXISTS ( SELECT
           FROM ask_recipients
          WHERE ask_recipients.ask_id = k.id AND ask_recipients.user_id = friends.user_id));

CREATE VIEW standing_answers AS
 SELECT a.id,
    a.ask_id,
    a.author_id,
    a.professional_id,
    a.referral_id,
    a.text,
    a.way,
    a.seen,
    a.thanked,
    a.created_at,
    k.author_id AS asker_id,
    r.id AS recommendation_id,
    c.state = 'accepted'::text AS in_circle,
        CASE
            WHEN c.state = 'accepted'::text AND COALESCE(r.live, f.live) THEN COALESCE(r.text, f.text)
            ELSE NULL::text
        END AS words,
    NOT (EXISTS ( SELECT
           FROM barred
          WHERE barred.user_id = k.author_id AND barred.other_id = p.user_id)) AS reaches_asker
   FROM answers a
     JOIN asks k ON k.id = a.ask_id
     JOIN users asker ON asker.id = k.author_id AND asker.status = 'active'::text
     JOIN users author ON author.id = a.author_id AND author.status = 'active'::text
     JOIN connections c ON c.user_a = LEAST(a.author_id, k.author_id) AND c.user_b = GREATEST(a.author_id, k.author_id)
     LEFT JOIN professionals p ON p.id = a.professional_id
     LEFT JOIN referrals f ON f.id = a.referral_id
     LEFT JOIN LATERAL ( SELECT recommendations.id,
            recommendations.text,
            recommendations.live,
            recommendations.state,
            recommendations.taken_down
           FROM recommendations
          WHERE recommendations.author_id = a.author_id AND recommendations.professional_id = a.professional_id
          ORDER BY (recommendations.state = ANY (ARRAY['pending'::text, 'verified'::text])) DESC, recommendations.created_at DESC
         LIMIT 1) r ON true
  WHERE (c.state = 'accepted'::text OR a.way = 'link'::text AND c.state <> 'removed'::text) AND NOT (EXISTS ( SELECT
           FROM barred
          WHERE barred.user_id = k.author_id AND barred.other_id = a.author_id)) AND (a.way <> 'joined'::text OR COALESCE(r.live, f.live)) AND p.listed IS NOT FALSE AND f.barred_by IS NULL AND (r.state = 'withdrawn'::text OR r.taken_down) IS NOT TRUE;

CREATE OR REPLACE FUNCTION public.closeness(home integer, x double precision, y double precision, z double precision)
 RETURNS double precision
 LANGUAGE sql
 IMMUTABLE
RETURN (((x * unit_x(((((home / 36000))::double precision / (100)::double precision) - (90)::double precision), ((((home % 36000))::double precision / (100)::double precision) - (180)::double precision))) + (y * unit_y(((((home / 36000))::double precision / (100)::double precision) - (90)::double precision), ((((home % 36000))::double precision / (100)::double precision) - (180)::double precision)))) + (z * unit_z(((((home / 36000))::double precision / (100)::double precision) - (90)::double precision))));

CREATE OR REPLACE FUNCTION public.copy_author()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  select new.state = 'verified' and status = 'active', home_number(home_lat, home_lng)
    into new.live, new.home
    from users where id = new.author_id for share;
  return new;
end $function$;

CREATE OR REPLACE FUNCTION public.copy_owner()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  select new.published and status = 'active' into new.listed
    from users where id = new.user_id for share;
  return new;
end $function$;

CREATE OR REPLACE FUNCTION public.count_live()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  if new.live or old.live then
    perform summarise_authors(coalesce(new.professional_id, old.professional_id));
  end if;
  return null;
end $function$;

CREATE OR REPLACE FUNCTION public.count_message_bytes()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  if tg_op <> 'INSERT' then
    update stored_bytes set bytes = bytes - freed
    from (select sender_id, sum(message_bytes(kind, text)) as freed from old_rows group by 1) gone
    where user_id = sender_id;
  end if;
  if tg_op <> 'DELETE' then
    insert into stored_bytes
    select sender_id, sum(message_bytes(kind, text)) from new_rows where kind <> 'erased' group by 1
    on conflict (user_id) do update set bytes = stored_bytes.bytes + excluded.bytes;
  end if;
  return null;
end $function$;

CREATE OR REPLACE FUNCTION public.count_upload_bytes()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  if tg_op = 'DELETE' then
    update stored_bytes set bytes = bytes - old.size_bytes where user_id = old.uploaded_by;
  else
    insert into stored_bytes values (new.uploaded_by, new.size_bytes)
    on conflict (user_id) do update set bytes = stored_bytes.bytes + excluded.bytes;
  end if;
  return null;
end $function$;

CREATE OR REPLACE FUNCTION public.follow_professional()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  perform summarise_authors(new.id);
  return null;
end $function$;

CREATE OR REPLACE FUNCTION public.home_number(lat double precision, lng double precision)
 RETURNS integer
 LANGUAGE sql
 IMMUTABLE
RETURN ((((round((lat * (100)::double precision)))::integer + 9000) * 36000) + (((round((lng * (100)::double precision)))::integer + 18000) % 36000));

CREATE OR REPLACE FUNCTION public.index_profile()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  if new.cell <> old.cell then
    update mentions set cell = new.cell where professional_id = new.id;
  end if;
  if new.words is distinct from old.words then
    perform index_words(new.id, null, null, old.words, new.words);
  end if;
  return null;
end $function$;

CREATE OR REPLACE FUNCTION public.index_recommendation()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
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
end $function$;

CREATE OR REPLACE FUNCTION public.index_words(professional uuid, author uuid, author_home integer, old_words text, new_words text)
 RETURNS void
 LANGUAGE plpgsql
AS $function$
begin
  delete from mentions
    where professional_id = professional and word = any(string_to_array(old_words, ' '))
      and author_id is not distinct from author;
  insert into mentions
    select p.id, author, author_home, p.cell, word
    from professionals p, string_to_table(new_words, ' ') as word
    where p.id = professional;
end $function$;

CREATE OR REPLACE FUNCTION public.message_bytes(kind text, body text)
 RETURNS integer
 LANGUAGE sql
 IMMUTABLE
RETURN CASE kind WHEN 'erased'::text THEN 0 WHEN 'quote'::text THEN 4200 ELSE (200 + octet_length(body)) END;

CREATE OR REPLACE FUNCTION public.referral_is_live()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  select new.state = 'verified' and status = 'active' into new.live
    from users where id = new.author_id for share;
  return new;
end $function$;

CREATE OR REPLACE FUNCTION public.refresh_copies()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  -- Locked in one order, so that people who recommend the same professionals cannot deadlock.
  perform from professionals where id in (
    select professional_id from recommendations where author_id = new.id and state = 'verified'
    union all select id from professionals where user_id = new.id
  ) order by id for no key update;
  update recommendations set state = state where author_id = new.id;
  update professionals set published = published where user_id = new.id;
  return null;
end $function$;

CREATE OR REPLACE FUNCTION public.refresh_referrals()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  update referrals set state = state where author_id = new.id and state = 'verified';
  return null;
end $function$;

CREATE OR REPLACE FUNCTION public.square_bit(home integer)
 RETURNS bit
 LANGUAGE sql
 IMMUTABLE
RETURN ('1'::bit(1024) >> (((((home / 36000) / 3) % 32) * 32) + (((home % 36000) / 4) % 32)));

CREATE OR REPLACE FUNCTION public.summarise_authors(professional uuid)
 RETURNS void
 LANGUAGE plpgsql
AS $function$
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
end $function$;

CREATE OR REPLACE FUNCTION public.unit_x(lat double precision, lng double precision)
 RETURNS double precision
 LANGUAGE sql
 IMMUTABLE
RETURN (cos(radians(lat)) * cos(radians(lng)));

CREATE OR REPLACE FUNCTION public.unit_y(lat double precision, lng double precision)
 RETURNS double precision
 LANGUAGE sql
 IMMUTABLE
RETURN (cos(radians(lat)) * sin(radians(lng)));

CREATE OR REPLACE FUNCTION public.unit_z(lat double precision)
 RETURNS double precision
 LANGUAGE sql
 IMMUTABLE
RETURN sin(radians(lat));

CREATE OR REPLACE FUNCTION public.unsend_referral()
 RETURNS trigger
 LANGUAGE plpgsql
AS $function$
begin
  delete from sent_list_entries where referral_id = new.id;
  return null;
end $function$;
