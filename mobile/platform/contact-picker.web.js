// A browser has no address book.
export const canPickContact = false;

export const pickContact = async () => null;
