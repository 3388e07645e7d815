import { defineRefusals } from '#server/http/refusals.js';

export const refuse = defineRefusals({
  tooManyCodes: {
    status: 429,
    en: 'Too many codes were asked for in the last hour. Try again later.',
    de: 'In der letzten Stunde wurden zu viele Codes angefordert. Versuche es später erneut.',
  },
  tooManyTexts: {
    status: 429,
    en: 'The daily limit of text messages has been reached. Try again tomorrow.',
    de: 'Das Tageslimit für SMS ist erreicht. Versuche es morgen erneut.',
  },
  tooManyWrongCodes: {
    status: 429,
    en: 'Too many wrong codes were entered today. Try again tomorrow.',
    de: 'Heute wurden zu viele falsche Codes eingegeben. Versuche es morgen erneut.',
  },
  codeWrong: {
    status: 400,
    field: 'code',
    en: 'That code is not right. Check it and try again.',
    de: 'Dieser Code stimmt nicht. Prüfe ihn und versuche es erneut.',
  },
  codeExpired: {
    status: 400,
    field: 'code',
    en: 'That code no longer works. Ask for a new one.',
    de: 'Dieser Code gilt nicht mehr. Fordere einen neuen an.',
  },
  codeNotSent: {
    status: 503,
    en: 'The code could not be sent. Try again in a moment.',
    de: 'Der Code konnte nicht gesendet werden. Versuche es gleich noch einmal.',
  },
  noTexts: {
    status: 400,
    en: 'This server sends no text messages. If your account has only a phone number, contact its operator.',
    de: 'Dieser Server verschickt keine SMS. Wenn dein Konto nur eine Telefonnummer hat, wende dich an den Betreiber.',
  },
  noMail: {
    status: 400,
    en: 'This server sends no e-mail. If your account has only an e-mail address, contact its operator.',
    de: 'Dieser Server verschickt keine E-Mails. Wenn dein Konto nur eine E-Mail-Adresse hat, wende dich an den Betreiber.',
  },
  countryNotServed: {
    status: 400,
    en: 'This server sends no text messages to numbers in that country.',
    de: 'Dieser Server verschickt keine SMS an Nummern in diesem Land.',
  },
  accountSuspended: {
    status: 403,
    en: 'This account has been suspended. Contact the operator of this server.',
    de: 'Dieses Konto wurde gesperrt. Wende dich an den Betreiber dieses Servers.',
  },
});
