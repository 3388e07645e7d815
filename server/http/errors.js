import { describeIssue } from '#rules/input/describe.js';
import { defineRefusals, Refusal } from './refusals.js';

export const refuse = defineRefusals({
  notFound: { status: 404, en: 'That could not be found.', de: 'Das wurde nicht gefunden.' },
  unreadableRequest: {
    status: 400,
    en: 'The request could not be read. Send valid JSON.',
    de: 'Die Anfrage konnte nicht gelesen werden. Sende gültiges JSON.',
  },
  bodyTooLarge: {
    status: 413,
    en: 'The request is larger than the limit of 1 MB.',
    de: 'Die Anfrage ist größer als die erlaubten 1 MB.',
  },
  busy: {
    status: 503,
    en: 'That took too long, so it was stopped. Try again in a moment.',
    de: 'Das hat zu lange gedauert und wurde abgebrochen. Versuche es gleich noch einmal.',
  },
  unavailable: {
    status: 503,
    en: 'The server cannot reach its database. Try again in a moment.',
    de: 'Der Server erreicht seine Datenbank nicht. Versuche es gleich noch einmal.',
  },
  diskFull: {
    status: 507,
    en: 'The server has run out of storage, so nothing was saved. Try again later.',
    de: 'Der Speicher des Servers ist voll, daher wurde nichts gespeichert. Versuche es später erneut.',
  },
  internal: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    de: 'Bei uns ist etwas schiefgelaufen. Versuche es erneut.',
  },
});

/** Names the first field that a zod schema refused, and why. */
export function invalidInput({ issues: [issue] }) {
  const field = issue.path.join('.') || undefined;
  const word = (language) => [field, describeIssue(issue, language)].filter(Boolean).join(': ');
  const wording = { en: word('en'), de: word('de') };
  return new Refusal({ status: 400, code: 'invalid_input', field, wording });
}

// SQLSTATE classes 08 and 57P are lost connections and shutdowns, 53300 is "too many clients",
// and 25006 comes from a standby during a failover.
const outageCode = /^(08|57P|53300|25006|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_)/;
// node-postgres gives these faults no code.
const outageMessage = /Connection terminated|not queryable|timeout exceeded when trying to connect/;
// The lock timeout and the statement timeout.
const timeoutCode = /^(55P03|57014)$/;
const diskFullCode = /^(53100|ENOSPC|EDQUOT)$/;

/** The one error shape, for routes and socket events alike. */
export function asRefusal(error, log, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return refuse.bodyTooLarge();
  if (error.statusCode === 404) return refuse.notFound();
  if (error.statusCode < 500) {
    return Object.assign(refuse.unreadableRequest(), { status: error.statusCode });
  }
  log.error({ err: error, req: request }, 'request failed');
  if (diskFullCode.test(error.code)) return refuse.diskFull();
  if (timeoutCode.test(error.code)) return refuse.busy();
  const isOutage = outageCode.test(error.code) || outageMessage.test(error.message);
  return isOutage ? refuse.unavailable() : refuse.internal();
}

export function sendError(error, request, reply) {
  const refusal = asRefusal(error, request.log, request);
  const retryAfter = refusal.status === 503 ? 2 : refusal.retryAfter;
  if (retryAfter) reply.header('retry-after', retryAfter);
  return reply.code(refusal.status).send(refusal.body(request.language ?? 'en'));
}
