import { Contact, ContactField } from 'expo-contacts';
import { askForContacts, hasLimitedContacts } from './contacts';

export const canPickContact = true;

// With limited access, iOS's picker still lists everyone, but finds only those that were shared.
async function unlessWithheld(error) {
  if (await hasLimitedContacts()) return null;
  throw error;
}

/**
 * Lets the user choose one contact, and reads only that one: `{ name, ways }`, where `ways` are its
 * numbers and then its websites. Null if they chose none, and `{ denied }` if it may not be read.
 */
export async function pickContact() {
  // The picker gives only an id, and reading its details takes the permission on both platforms.
  if ((await askForContacts()) !== 'granted') return { denied: 'all' };
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const { FULL_NAME, COMPANY, PHONES, URL_ADDRESSES } = ContactField;
  const details = await contact
    .getDetails([FULL_NAME, COMPANY, PHONES, URL_ADDRESSES])
    .catch(unlessWithheld);
  if (!details) return { denied: 'this' };
  const ways = [
    ...(details.phones ?? []).map(({ number }) => number),
    ...(details.urlAddresses ?? []).map(({ url }) => url),
  ];
  return {
    name: details.fullName || details.company || '',
    ways: [...new Set(ways)].filter(Boolean),
  };
}
