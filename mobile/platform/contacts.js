import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

function accessOf({ granted, status, canAskAgain }) {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undecided';
  return canAskAgain ? 'denied' : 'blocked';
}

/** 'granted', 'undecided', 'denied', or 'blocked' where only the system's settings can allow it. */
export const contactsAccess = async () => accessOf(await getPermissionsAsync());

export const askForContacts = async () => accessOf(await requestPermissionsAsync());

export const hasLimitedContacts = async () =>
  (await getPermissionsAsync()).accessPrivileges === 'limited';

/** `{ name, number }` for each phone number in the address book, as it was entered. */
export async function readContacts() {
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  return contacts.flatMap(({ fullName, phones }) =>
    (phones ?? []).map(({ number }) => ({ name: fullName, number })),
  );
}
