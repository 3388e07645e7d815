import { smsSender } from './sms.js';

/*
 * A code delivery:
 *
 *   kinds                                                   which of 'phone' and 'email' it reaches
 *   send({ identifier: { kind, value }, code, language })   resolves once the code is on its way
 */

export const identifierKinds = ['phone', 'email'];

const wording = {
  en: (code) => ({
    subject: `${code} is your Goodword code`,
    text: `Your Goodword code is ${code}. It works once, for 10 minutes.`,
    footnote: 'If you did not ask for it, you can ignore this mail.',
  }),
  de: (code) => ({
    subject: `${code} ist dein Goodword-Code`,
    text: `Dein Goodword-Code lautet ${code}. Er gilt einmal, für 10 Minuten.`,
    footnote: 'Falls du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  }),
};

// On standard error, apart from the log on standard output, which holds no contact details.
export const consoleDelivery = {
  kinds: identifierKinds,
  send: async ({ identifier, code }) =>
    console.error(`Sign-in code for ${identifier.value}: ${code}`),
};

/** The console serves only a server with no other channel. */
export function createCodeDelivery(settings, mail) {
  const sendText = settings.sms.url && smsSender(settings);
  const sendMail = ({ to, subject, text, footnote }) =>
    mail.send({ to, subject, text: `${text}\n\n${footnote}` });
  const channels = { phone: sendText, email: mail.available && sendMail };
  const kinds = identifierKinds.filter((kind) => channels[kind]);
  if (kinds.length === 0) return consoleDelivery;
  return {
    kinds,
    send: ({ identifier, code, language }) =>
      channels[identifier.kind]({ to: identifier.value, ...wording[language](code) }),
  };
}
