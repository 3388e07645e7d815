import nodemailer from 'nodemailer';

/*
 * A mail gateway:
 *
 *   available                              whether this server sends mail
 *   send({ to, subject, text, headers })   resolves once the mail server has taken it
 */

const noMail = {
  available: false,
  send: () => Promise.reject(new Error('This server sends no mail')),
};

export function createMail(settings) {
  if (!settings.smtp) return noMail;
  const { url, from, requireTLS } = settings.smtp;
  const transport = nodemailer.createTransport({ url, requireTLS });
  return {
    available: true,
    send: ({ to, subject, text, headers }) =>
      transport.sendMail({
        from,
        // As an object, so that nothing in it is read as a list of addresses.
        to: { address: to },
        subject,
        text,
        headers,
        signal: AbortSignal.timeout(settings.sendDeadline),
      }),
  };
}
