import { useState } from 'react';
import { newReferralRow } from '#mobile/entities/referral/own';
import { overwrite } from '#mobile/entities/saved/delivery.js';
import { pick, savedKinds } from '#mobile/entities/saved/kinds.js';
import { useSavedRow } from '#mobile/entities/saved/queries';
import { useAccount } from '#mobile/platform/session';
import { changesTo } from './form-values.js';

const { path, toBody, toRow } = savedKinds.referral;

/**
 * Saves the sheet's values to the referral with `id`, or to a new one. What stays private goes by
 * Saved's outbox, and so works offline. What the circle is to see goes to the server at once.
 */
export function useSaveReferral(id) {
  const account = useAccount();
  const { api, saved } = account;
  // As it was when the sheet opened, so that only what was edited here is sent.
  const [seen] = useState(() => (id && saved.get(id)) || newReferralRow());
  const isNew = seen.savedAt === undefined;

  async function keep(changes) {
    if (isNew) return saved.save({ ...seen, ...changes, shared: false });
    return saved.edit(seen, changes.shared === false ? { ...changes, state: 'private' } : changes);
  }

  async function send(changes) {
    const isOnServer = !isNew && (saved.known(seen.id) || !saved.get(seen.id));
    const was = pick(seen, Object.keys(changes));
    const item = isOnServer
      ? await overwrite(account, { type: 'edit', row: seen, fields: changes, was })
      : await api.put(`${path}/${seen.id}`, toBody({ ...seen, ...changes }));
    await saved.learn(seen.id, toRow(item));
    // Another device may have made it private meanwhile, and an edit doesn't undo that.
    return item.shared;
  }

  /** Resolves to whether the circle was told anything. */
  async function save(values) {
    const changes = changesTo(seen, values);
    const tellsCircle = values.shared && Object.keys(changes).some((field) => field !== 'note');
    if (tellsCircle) return send(changes);
    await keep(changes);
    return false;
  }

  return { seen, isNew, latest: useSavedRow(seen.id), save };
}
