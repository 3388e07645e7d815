import assert from 'node:assert/strict';
import http from 'node:http';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

const unpackers = { gzip: gunzipSync, br: brotliDecompressSync };

// Node's fetch would cost more than the server spends on most requests.
const exchange = (url, options, content) =>
  new Promise((resolve, reject) => {
    const sending = http.request(url, options, (response) => {
      const chunks = [];
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () => resolve([response, Buffer.concat(chunks)]));
    });
    sending.on('error', reject).end(content);
  });

async function encode(body) {
  if (!(body instanceof FormData)) return ['application/json', Buffer.from(JSON.stringify(body))];
  const form = new Response(body);
  return [form.headers.get('content-type'), Buffer.from(await form.arrayBuffer())];
}

/**
 * Calls the API over HTTP. `request` gives `{ status, body, headers }`; `get`, `post`, `put`,
 * `patch` and `delete` give the body and fail on any error.
 */
export function apiClient(baseUrl, getToken = () => null) {
  async function request(method, path, body, extraHeaders) {
    const token = await getToken();
    const [type, content] = body === undefined ? [] : await encode(body);
    const sentHeaders = {
      'accept-encoding': 'gzip',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(type && { 'content-type': type, 'content-length': content.length }),
      ...extraHeaders,
    };
    const [response, packed] = await exchange(
      baseUrl + path,
      { method, headers: sentHeaders },
      content,
    );
    const [status, headers] = [
      response.statusCode,
      { get: (name) => response.headers[name] ?? null },
    ];
    if (response.headers.location)
      return request('GET', response.headers.location, undefined, extraHeaders);
    const unpack = packed.length > 0 && unpackers[headers.get('content-encoding')];
    const bytes = unpack ? unpack(packed) : packed;
    return {
      status,
      headers,
      body: headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes,
    };
  }

  const succeeding = (method) => async (path, body) => {
    const response = await request(method, path, body);
    assert.ok(
      response.status < 300,
      `${method} ${path}: ${response.status} ${response.body.message}`,
    );
    return response.body;
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return {
    request,
    ...Object.fromEntries(methods.map((name) => [name, succeeding(name.toUpperCase())])),
  };
}
