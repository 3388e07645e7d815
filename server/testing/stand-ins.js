// Gateways on loopback. Each has `env` to point a server at it, what it has `sent`, and a
// `behaviour` that a test may set to 'succeed', 'refuse' or 'hang'.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * `sent` holds `{ to, source, isEncrypted }`, and `logins` counts the passwords it was sent. Given
 * `tls`, a `{ key, cert, secure }`, it offers STARTTLS or, if `secure`, TLS from the start.
 */
export async function smtpStandIn(tls) {
  const standIn = { behaviour: 'succeed', sent: [], logins: 0 };
  const server = new SMTPServer({
    ...(tls ?? { disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      standIn.logins += 1;
      done(password === 'p@ss word' ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo({ address }, _session, done) {
      if (standIn.behaviour === 'hang') return;
      done(standIn.behaviour === 'refuse' ? new Error(`No such mailbox: ${address}`) : null);
    },
    async onData(stream, { envelope, secure }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      standIn.sent.push({ to, source: await text(stream), isEncrypted: secure });
      done();
    },
  });
  // A client that gives up resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `${tls?.secure ? 'smtps' : 'smtp'}://goodword:p%40ss%20word@127.0.0.1:${server.server.address().port}`;
  const from = 'Goodword <codes@goodword.example>';
  return Object.assign(standIn, {
    env: { SMTP_URL: url, MAIL_FROM: from },
    // For a test server, which ignores those variables.
    settings: { smtp: { url, from } },
    lastCode: () => standIn.sent.at(-1).source.match(/^Subject: (\d{6})/m)[1],
    close: () => server.close(),
  });
}

/** `sent` holds `{ to, text }`. It can also 'redirect', as a login page in front of it would. */
export async function smsStandIn() {
  const standIn = { behaviour: 'succeed', sent: [] };
  const login = `Basic ${btoa('goodword:p@ss word')}`;
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST') return response.end('Sign in');
    const message = await json(request);
    if (standIn.behaviour === 'hang') return;
    if (standIn.behaviour === 'redirect') return response.writeHead(302, { location: '/' }).end();
    if (request.headers.authorization !== login) return response.writeHead(401).end();
    if (standIn.behaviour === 'refuse') return response.writeHead(422).end(message.to);
    standIn.sent.push(message);
    response.writeHead(202).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(standIn, {
    env: { SMS_URL: `http://goodword:p%40ss%20word@127.0.0.1:${server.address().port}/send` },
    lastCode: () => standIn.sent.at(-1).text.match(/\d{6}/)[0],
    close: () => server.close().closeAllConnections(),
  });
}
