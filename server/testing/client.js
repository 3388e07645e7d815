import assert from 'node:assert/strict';

/**
 * Calls the API over HTTP. `request` gives `{ status, body, headers }`; `get`, `post`, `put`,
 * `patch` and `delete` give the body and fail on any error.
 */
export function apiClient(baseUrl, getToken = () => null) {
  async function request(method, path, body, extraHeaders) {
    const token = await getToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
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
