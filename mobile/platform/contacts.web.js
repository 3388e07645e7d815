// A browser has no address book, so the invite link takes the place of suggestions.
export const contactsAccess = async () => 'unavailable';

export const askForContacts = contactsAccess;

export const readContacts = async () => [];
