-- Backups of earlier versions hold the signing key, and so could sign anyone in. Apps renew their
-- access tokens by themselves. Two random UUIDs carry 244 bits from the system's own source.
update installation
set signing_key = uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid());
