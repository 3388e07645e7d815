import { accountPrefix, keysUnder, readJson, removeKeys } from './storage';

const KEPT_IN_THE_CACHE = ['feed-scope', 'profile-edits', 'recent-searches'];

/** Moves in the preferences and drafts of version 0.2. Each is stored before its old copy goes. */
export async function adoptEarlierValues({ id, queryClient, values }) {
  for (const name of KEPT_IN_THE_CACHE) {
    const queryKey = ['account-value', name];
    const value = queryClient.getQueryData(queryKey);
    if (value === undefined) continue;
    await values.set(name, value);
    queryClient.removeQueries({ queryKey });
  }
  const prefix = accountPrefix(id);
  for (const key of await keysUnder(`${prefix}draft:`)) {
    await values.set(key.slice(prefix.length), await readJson(key));
    await removeKeys([key]);
  }
}
