import { i18n } from './i18n';

export { isRefusal } from './retry.js';

/** A failed call. `status` is 0 when no answer came, and `message` is always fit to show. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, field }) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, code, field });
  }
}

/** A failure that the app words itself: offline, timeout, server, storage or signedOut. */
export const localError = (code, status = 0) =>
  new ApiError({ status, code, message: i18n.t(`errors.${code}`) });

export const errorMessage = (error) =>
  error instanceof ApiError ? error.message : i18n.t('errors.unexpected');
