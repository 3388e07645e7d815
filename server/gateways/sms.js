import { unescape } from 'node:querystring';

/** Posts `{ to, text }` to the operator's gateway. A login in its address goes as Basic auth. */
export function smsSender(settings) {
  const url = new URL(settings.sms.url);
  const headers = { 'content-type': 'application/json' };
  if (url.username || url.password) {
    const login = Buffer.from(unescape(`${url.username}:${url.password}`));
    headers.authorization = `Basic ${login.toString('base64')}`;
    Object.assign(url, { username: '', password: '' });
  }
  return async ({ to, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ to, text }),
      // Followed, a redirect would turn into a GET whose 200 means nothing.
      redirect: 'manual',
      signal: AbortSignal.timeout(settings.sendDeadline),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error('The text was refused'), { responseCode: response.status });
    }
  };
}
