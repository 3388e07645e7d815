import { api } from '#mobile/platform/api';
import { signIn } from '#mobile/platform/session';
import { forgetSentTo, rememberSentTo } from './useSentTo';

export async function requestCode(identifier) {
  await api.post('/auth/request-code', { identifier });
  await rememberSentTo(identifier);
}

export async function signInWithCode(identifier, code) {
  const session = await api.post('/auth/verify', { identifier, code });
  await forgetSentTo();
  await signIn(session);
}
