import { api } from '#mobile/platform/api';
import { signIn } from '#mobile/platform/session';

export const requestCode = (identifier) => api.post('/auth/request-code', { identifier });

export const signInWithCode = async (identifier, code) =>
  signIn(await api.post('/auth/verify', { identifier, code }));
