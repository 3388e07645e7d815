import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { toE164 } from '#rules/identifier.js';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { readContactNumbers } from '#mobile/platform/contacts';
import { deviceRegion } from '#mobile/platform/i18n';
import { accountPrefix, readJson, writeJson } from '#mobile/platform/storage';

async function hashAddressBook() {
  const region = deviceRegion();
  const numbers = new Set((await readContactNumbers()).map((number) => toE164(number, region)));
  numbers.delete(null);
  const hash = (number) => digestStringAsync(CryptoDigestAlgorithm.SHA256, number);
  return Promise.all([...numbers].slice(0, limits.contactsPerMatch).map(hash));
}

/**
 * The people in the address book who use Goodword. Matching is rationed, so the whole book goes
 * out once a day; in between only the hashes that matched are asked about again.
 */
export async function matchContacts({ id, api }) {
  const match = async (hashes) =>
    hashes.length > 0 ? (await api.post('/contacts/match', { hashes })).items : [];

  const key = `${accountPrefix(id)}matched-contacts`;
  const last = await readJson(key);
  if (last && Date.now() - last.at < DAY) return match(last.hashes);

  const people = await match(await hashAddressBook());
  await writeJson(key, { at: Date.now(), hashes: people.map(({ hash }) => hash) });
  return people;
}
