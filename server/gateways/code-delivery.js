import nodemailer from 'nodemailer';
import { SECOND } from '#rules/time.js';

/*
 * A code channel has one method:
 *
 *   send({ identifier: { kind, value }, code, language })   resolves once the code is on its way
 */

const mails = {
  en: (code) => ({
    subject: `${code} is your Goodword code`,
    text: `Your Goodword code is ${code}. It works once, for 10 minutes.\n\nIf you did not ask for it, you can ignore this mail.`,
  }),
  de: (code) => ({
    subject: `${code} ist dein Goodword-Code`,
    text: `Dein Goodword-Code lautet ${code}. Er gilt einmal, für 10 Minuten.\n\nFalls du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`,
  }),
};

// On standard error, apart from the log on standard output, which holds no contact details.
const consoleChannel = {
  send: async ({ identifier, code }) =>
    console.error(`Sign-in code for ${identifier.value}: ${code}`),
};

function smtpChannel({ url, from }) {
  const timeout = 8 * SECOND;
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
  return {
    send: ({ identifier, code, language }) =>
      transport.sendMail({ from, to: { address: identifier.value }, ...mails[language](code) }),
  };
}

export function createCodeDelivery(smtp) {
  const channels = { email: smtp ? smtpChannel(smtp) : consoleChannel, phone: consoleChannel };
  return { send: (delivery) => channels[delivery.identifier.kind].send(delivery) };
}
