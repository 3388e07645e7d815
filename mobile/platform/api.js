import { send } from './http';
import { currentAccount } from './session-state';

const methods = (request) => ({
  get: (path, query, options) => request('GET', path, { ...options, query }),
  post: (path, body, options) => request('POST', path, { ...options, body }),
  put: (path, body, options) => request('PUT', path, { ...options, body }),
  patch: (path, body, options) => request('PATCH', path, { ...options, body }),
  delete: (path, body, options) => request('DELETE', path, { ...options, body }),
});

/** A client tied to one account: once that signs out, its calls fail instead of changing hands. */
export const createApi = (credentials) =>
  methods((method, path, options) =>
    credentials.withToken((token) => send(method, path, { ...options, token })),
  );

/** Calls as whoever is signed in now, or as nobody. */
export const api = methods((method, path, options) => {
  const credentials = currentAccount()?.credentials;
  return credentials
    ? credentials.withToken((token) => send(method, path, { ...options, token }))
    : send(method, path, options);
});
