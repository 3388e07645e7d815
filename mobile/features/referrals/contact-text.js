import { formatIdentifier } from '#rules/identifier.js';
import { linkText } from '#rules/links.js';

/** A referral's number and website, as people read them. */
export const contactTexts = ({ phone, website }) =>
  [phone && formatIdentifier(phone), website && linkText(website)].filter(Boolean);
