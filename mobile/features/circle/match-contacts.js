import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { formatIdentifier, parseIdentifier, spellingsOf } from '#rules/identifier.js';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { readContacts } from '#mobile/platform/contacts';
import { deviceRegion } from '#mobile/platform/i18n';
import { accountPrefix, readJson, writeJson } from '#mobile/platform/storage';

/** `{ id, name, number }` for each spelling of each number. `id` is the spelling's hash. */
async function hashAddressBook() {
  const region = deviceRegion();
  const bySpelling = new Map();
  for (const { name, number } of await readContacts()) {
    const parsed = parseIdentifier(number, region);
    if (parsed.kind !== 'phone') continue;
    for (const spelling of spellingsOf(parsed)) {
      if (bySpelling.get(spelling)?.name) continue;
      bySpelling.set(spelling, { name: name?.trim(), number: parsed.value });
    }
  }
  const hashed = async ([spelling, { name, number }]) => ({
    id: await digestStringAsync(CryptoDigestAlgorithm.SHA256, spelling),
    name: name || formatIdentifier(number),
    number,
  });
  return Promise.all([...bySpelling].slice(0, limits.contactsPerMatch).map(hashed));
}

/**
 * The contacts who use Goodword, under the address book's names: the server gives none. Matching
 * is rationed, so the whole book goes out once a day, and in between only the hashes that matched.
 */
export async function matchContacts({ id, api }) {
  async function match(contacts) {
    if (contacts.length === 0) return [];
    const { items } = await api.post('/contacts/match', { hashes: contacts.map(({ id }) => id) });
    const found = new Set(items.map(({ hash }) => hash));
    return contacts.filter((contact) => found.has(contact.id));
  }

  const key = `${accountPrefix(id)}matched-contacts`;
  const last = await readJson(key);
  if (last?.contacts && Date.now() - last.at < DAY) return match(last.contacts);

  const contacts = await match(await hashAddressBook());
  contacts.sort((one, other) => one.name.localeCompare(other.name));
  await writeJson(key, { at: Date.now(), contacts });
  return contacts;
}
