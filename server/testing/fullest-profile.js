import { limits } from '#rules/limits.js';
import { linkKinds } from '#rules/links.js';

const filler = (length) => ''.padEnd(length, 'Reparaturen aller Art, zügig und sauber. ');

/** Fields for `signUpProfessional`, each as long or as many as is allowed. */
export const fullestProfile = {
  name: filler(limits.displayName),
  bio: filler(limits.bio),
  areaLabel: filler(limits.placeLabel),
  services: Array.from({ length: limits.services }, () => ({
    name: filler(limits.serviceName),
    price: 1234.5,
    currency: 'EUR',
    unit: 'visit',
  })),
  socialLinks: linkKinds
    .slice(-limits.socialLinks)
    .map((kind) => ({ kind, url: '@pat.the.plumber' })),
};
