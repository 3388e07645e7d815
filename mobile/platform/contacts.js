import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

function accessOf({ granted, status, canAskAgain }) {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undecided';
  return canAskAgain ? 'denied' : 'blocked';
}

/** 'granted', 'undecided', 'denied', or 'blocked' where only the system's settings can allow it. */
export const contactsAccess = async () => accessOf(await getPermissionsAsync());

export const askForContacts = async () => accessOf(await requestPermissionsAsync());

/** The address book's phone numbers as they were entered. No name is read. */
export async function readContactNumbers() {
  const contacts = await Contact.getAllDetails([ContactField.PHONES]);
  return contacts.flatMap(({ phones }) => phones ?? []).map(({ number }) => number);
}
