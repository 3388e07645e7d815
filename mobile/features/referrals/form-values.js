import { contactTexts } from './contact-text.js';

const blank = { name: '', category: '', note: '', shared: false, text: '', hired: false };
const plainFields = Object.keys(blank);

/** What the sheet starts from: a referral, or the few values that a new one begins with. */
export const formValuesOf = (referral = {}) => ({
  ...Object.fromEntries(plainFields.map((field) => [field, referral[field] ?? blank[field]])),
  contact: contactTexts(referral)[0] ?? '',
});

/**
 * The fields that the sheet's checked `values` change in a referral. Its one contact field showed
 * the number if there was one, so a website behind that number is kept.
 */
export function changesTo(referral, values) {
  const website = referral.phone && values.phone ? referral.website : values.website;
  const wanted = { ...values, website };
  return Object.fromEntries(
    [...plainFields, 'phone', 'website']
      .filter((field) => wanted[field] !== referral[field])
      .map((field) => [field, wanted[field]]),
  );
}

// The server names the number or website, which share one field here.
export function besideContact(failure) {
  if (!['phone', 'website'].includes(failure.field)) throw failure;
  failure.message = failure.message.replace(`${failure.field}: `, '');
  throw Object.assign(failure, { field: 'contact' });
}
