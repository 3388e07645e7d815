import { SECOND } from '#rules/time.js';
import { ApiError, localError } from './api-error';
import { i18n } from './i18n';
import { probeServer, reportReachable, reportUnreachable } from './reachability';
import { serverUrl } from './server-address';

const TIMEOUT = 15 * SECOND;
const UPLOAD_TIMEOUT = 180 * SECOND;

function queryString(query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => [name, String(value)]);
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

export function parseAnswer(status, text) {
  let answer;
  try {
    answer = JSON.parse(text);
  } catch {
    // Not our server's JSON: a proxy's error page, a hotel's sign-in page, or an answer that broke
    // off, which Android's fetch gives as if it were whole.
  }
  if (status < 300 && answer !== undefined) {
    reportReachable();
    return answer;
  }
  if (answer?.code && answer.message) throw new ApiError({ ...answer, status });
  probeServer();
  throw localError('server');
}

/** One call to the server. Resolves with its JSON, or rejects with an ApiError. */
export async function send(method, path, { body, query, token, signal, timeout } = {}) {
  const isForm = body instanceof FormData;
  const isJson = body !== undefined && !isForm;
  const url = serverUrl + path + queryString(query);
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeout ?? (isForm ? UPLOAD_TIMEOUT : TIMEOUT));
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  let status, text;
  try {
    const response = await fetch(url, {
      method,
      signal: controller.signal,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        'Accept-Language': i18n.language,
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    status = response.status;
    text = await response.text();
  } catch (error) {
    if (signal?.aborted) throw error;
    if (controller.signal.aborted) {
      probeServer();
      throw localError('timeout');
    }
    reportUnreachable();
    throw localError('offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
  return parseAnswer(status, text);
}
