import { useEffect } from 'react';
import { newId } from '#mobile/platform/ids';
import { useAccount } from '#mobile/platform/session';
import { accountPrefix, readJson, writeJson } from '#mobile/platform/storage';

/** Without a push vendor to issue a token, the device makes one up and keeps it. */
async function deviceToken(accountId) {
  const key = `${accountPrefix(accountId)}push-token`;
  const token = (await readJson(key)) ?? newId();
  await writeJson(key, token);
  return token;
}

export function useDeviceRegistration() {
  const { id, api } = useAccount();
  useEffect(() => {
    // Banners come over the socket regardless, and the next start registers again.
    deviceToken(id)
      .then((token) => api.post('/me/devices', { token }))
      .catch(() => {});
  }, [id, api]);
}
