import { limits } from '#rules/limits.js';
import { defineRefusals } from '#server/http/refusals.js';

const en = (count) => count.toLocaleString('en');
const de = (count) => count.toLocaleString('de');

export const refuse = defineRefusals({
  personUnavailable: {
    status: 404,
    en: 'This person is not available.',
    de: 'Diese Person ist nicht verfügbar.',
  },
  thatIsYou: {
    status: 400,
    en: 'That is your own account.',
    de: 'Das ist dein eigenes Konto.',
  },
  requestGone: {
    status: 404,
    en: 'That request is no longer open.',
    de: 'Diese Anfrage ist nicht mehr offen.',
  },
  inviteUnknown: {
    status: 404,
    field: 'code',
    en: 'That invitation does not work. Check the code, or ask for a new link.',
    de: 'Diese Einladung gilt nicht. Prüfe den Code oder bitte um einen neuen Link.',
  },
  circleFull: {
    status: 409,
    en: `A circle holds at most ${en(limits.connections)} people.`,
    de: `Ein Kreis umfasst höchstens ${de(limits.connections)} Personen.`,
  },
  tooManyConnectionRequests: {
    status: 429,
    en: `You can send ${limits.requestsPerDay} requests a day. Try again tomorrow.`,
    de: `Du kannst ${limits.requestsPerDay} Anfragen am Tag senden. Versuche es morgen erneut.`,
  },
  tooManyLookups: {
    status: 429,
    en: `You can add ${limits.lookupsPerDay} people a day by e-mail. Share your invite link instead.`,
    de: `Du kannst ${limits.lookupsPerDay} Personen am Tag per E-Mail hinzufügen. Teile stattdessen deinen Einladungslink.`,
  },
  tooManyContactsFromAddress: {
    status: 429,
    en: 'Too many contacts were checked from this network today. Try again tomorrow.',
    de: 'Aus diesem Netzwerk wurden heute zu viele Kontakte abgeglichen. Versuche es morgen erneut.',
  },
  tooManyContacts: {
    status: 429,
    en: `At most ${en(limits.contactsPerDay)} contacts can be matched a day. Try again tomorrow.`,
    de: `Pro Tag lassen sich höchstens ${de(limits.contactsPerDay)} Kontakte abgleichen. Versuche es morgen erneut.`,
  },
});
