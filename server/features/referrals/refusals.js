import { limits } from '#rules/limits.js';
import { defineRefusals } from '#server/http/refusals.js';

export const refuse = defineRefusals({
  referralGone: {
    status: 404,
    en: 'This entry is no longer in Saved.',
    de: 'Dieser Eintrag ist nicht mehr gemerkt.',
  },
  referralsFull: {
    status: 409,
    en: `You can add up to ${limits.referrals.toLocaleString('en')} people. Remove one first.`,
    de: `Du kannst bis zu ${limits.referrals.toLocaleString('de')} Personen eintragen. Entferne zuerst eine.`,
  },
  ownNumber: {
    status: 403,
    field: 'phone',
    en: 'That is your own number. You cannot recommend yourself.',
    de: 'Das ist deine eigene Nummer. Du kannst dich nicht selbst empfehlen.',
  },
  askedToBeRemoved: {
    status: 409,
    field: 'shared',
    en: 'They asked to be removed, so you can keep this entry but not share it.',
    de: 'Diese Person wollte entfernt werden. Du kannst den Eintrag behalten, aber nicht teilen.',
  },
  referralTakenDown: {
    status: 409,
    field: 'text',
    en: 'Your words were taken down after a report, so they cannot be posted.',
    de: 'Dein Text wurde nach einer Meldung entfernt und kann nicht veröffentlicht werden.',
  },
  claimUnknown: {
    status: 404,
    en: 'This link no longer works. Ask the person who sent it for a new one.',
    de: 'Dieser Link funktioniert nicht mehr. Bitte um einen neuen.',
  },
  ownReferral: {
    status: 403,
    en: 'You made this link yourself. Send it to the person that it is about.',
    de: 'Du hast diesen Link selbst erstellt. Sende ihn an die Person, um die es geht.',
  },
  publishFirst: {
    status: 409,
    en: 'Publish your professional profile first.',
    de: 'Veröffentliche zuerst dein Anbieterprofil.',
  },
  notesTooLong: {
    status: 409,
    en: `You have a note on both, and together they pass ${limits.savedNote} characters. Shorten one first.`,
    de: `Du hast zu beiden eine Notiz, zusammen über ${limits.savedNote} Zeichen. Kürze zuerst eine.`,
  },
  notClaimed: {
    status: 409,
    en: 'No published profile has claimed this entry.',
    de: 'Kein veröffentlichtes Profil hat sich zu diesem Eintrag gemeldet.',
  },
});
