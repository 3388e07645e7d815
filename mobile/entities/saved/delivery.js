import { isSame } from '#rules/same.js';
import { isRefusal } from '#mobile/platform/retry.js';
import { isList, pick, savedKinds } from './kinds.js';
import { keepLostTexts } from './lost-texts.js';
import { SAVED_CHANGE } from './saved-changes.js';

const pathOf = ({ kind, id }) => `${savedKinds[kind].path}/${id}`;

/**
 * Edits or removes. What another device wrote meanwhile is kept before it is overwritten, so that
 * not even a lost reply loses it.
 */
export async function overwrite(account, change) {
  const { api, values } = account;
  const { type, row, fields, was } = change;
  try {
    if (type === 'edit') return await api.patch(pathOf(row), { ...fields, was });
    await api.delete(pathOf(row), { was });
    return null;
  } catch (error) {
    if (error.code !== 'changed_meanwhile') throw error;
  }
  const theirs = savedKinds[row.kind].toRow(await api.get(pathOf(row)));
  const isUnseen = (name) => ![was, fields].some((seen) => isSame(seen?.[name], theirs[name]));
  await keepLostTexts(values, theirs, pick(theirs, Object.keys(was).filter(isUnseen)));
  return overwrite(account, { ...change, was: pick(theirs, Object.keys(was)) });
}

/** Leaves an entry that exists as it is, since another device may have edited it. */
async function create({ api, values }, { row, undoes }) {
  const { toBody, toRow, texts } = savedKinds[row.kind];
  const item = await api.put(pathOf(row), { ...toBody(row), onlyIfNew: true });
  const gaveWay = texts.filter((name) => !undoes && !isSame(row[name], toRow(item)[name]));
  await keepLostTexts(values, row, pick(row, gaveWay));
  return item;
}

/** Comes to nothing if the list or the entry was refused, or has been removed since. */
async function setInList({ api, saved }, { row, itemId, isIn }) {
  try {
    const item = await api[isIn ? 'put' : 'delete'](`${pathOf(row)}/items/${itemId}`);
    await saved.learn(row.id, savedKinds.list.toRow(item));
  } catch (error) {
    if (error.code === 'list_gone') await saved.learn(row.id, null);
    else if (error.code !== 'item_not_saved') throw error;
  }
}

async function deliver(account, change) {
  const { type, row, fields } = change;
  if (type === 'item') return setInList(account, change);
  let item = null;
  try {
    item = await (type === 'save' ? create : overwrite)(account, change);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (type !== 'remove') await keepLostTexts(account.values, row, fields ?? row);
    if (type === 'save' || error.status !== 404) throw error;
  }
  // The change leaves the outbox next, so its result must be on the device by then.
  await account.saved.learn(row.id, item && savedKinds[row.kind].toRow(item));
}

const includingEdit = (change, { fields, was }) => ({
  ...change,
  fields: change.fields && { ...fields, ...change.fields },
  was: change.was && { ...change.was, ...was },
});

/**
 * Changes to a list don't replace each other, and need their entries on the server. So whatever was
 * set aside after faults goes first, and if that fails, so does this.
 */
async function catchUpForList(account, change) {
  const queued = account.outbox.entries().filter(({ kind }) => kind === SAVED_CHANGE);
  const position = queued.findIndex(({ payload }) => payload === change);
  const named = change.type === 'save' ? change.row.itemIds : [change.itemId];
  for (const { id, payload } of queued.slice(0, Math.max(position, 0))) {
    const isNeeded = payload.type === 'save' && named.includes(payload.row.id);
    if (!isNeeded && payload.row.id !== change.row.id) continue;
    await sendChange(payload, account);
    await account.outbox.discard(id);
  }
}

/** Sends one change from the account's outbox. */
export async function sendChange(change, account) {
  const { outbox } = account;
  if (isList(change.row) && change.type !== 'remove') await catchUpForList(account, change);
  const ofEntry = outbox
    .entries()
    .filter(({ kind, payload }) => kind === SAVED_CHANGE && payload.row.id === change.row.id);
  const position = ofEntry.findIndex(({ payload }) => payload === change);
  const isUndone = ofEntry.slice(position + 1).some(({ payload }) => payload.type === 'save');
  if (change.type === 'remove' && isUndone) return;

  // Earlier ones were set aside after faults. Sent later, they would undo this one.
  const overtaken = ofEntry.slice(0, Math.max(position, 0));
  const earlier = (type) =>
    overtaken.map(({ payload }) => payload).filter((it) => it.type === type);
  if (change.type === 'edit') for (const save of earlier('save')) await deliver(account, save);
  await deliver(account, earlier('edit').reduceRight(includingEdit, change));
  await Promise.all(overtaken.map(({ id }) => outbox.discard(id)));
}
