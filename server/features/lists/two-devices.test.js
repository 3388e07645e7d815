import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { limits } from '#rules/limits.js';
import { savedKinds } from '#mobile/entities/saved/kinds.js';
import { LOST_TEXTS } from '#mobile/entities/saved/lost-texts.js';
import { SAVED_CHANGE } from '#mobile/entities/saved/saved-changes.js';
import { listsOnServer, makeList } from '#server/testing/lists.js';
import { offlineDevice } from '#server/testing/offline-device.js';
import { refer } from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';
import { eventually } from '#server/testing/wait.js';

const server = await startTestServer();
after(() => server.close());

const { professionalId } = await server.signUpProfessional();
const patsRow = savedKinds.professional.toRow({ professionalId });
const newList = (name, itemIds = []) => ({ kind: 'list', id: randomUUID(), name, itemIds });
const lostOn = (device) => (device.values.get(LOST_TEXTS) ?? []).map(({ text }) => text);
const listsOn = ({ saved }) =>
  Object.fromEntries(saved.lists().map(({ name, itemIds }) => [name, itemIds]));

/** Two devices, both up to date, of someone with a referral and a list that holds it. */
async function twoDevices(t) {
  const user = await server.signUp();
  const dave = await refer(user);
  const list = await makeList(user, 'First', [dave.id]);
  const devices = [await offlineDevice(user), await offlineDevice(user)];
  for (const device of devices) await device.sync();
  t.after(() => Promise.all(devices.map(({ outbox }) => outbox.close())));
  return { user, devices, dave, list: savedKinds.list.toRow(list) };
}

test('"add to list" does not outlive a refused "create list", but the entry does', async (t) => {
  const { user, devices, dave } = await twoDevices(t);
  const [a] = devices;
  const refused = newList('One too many', [dave.id]);
  await a.saved.save(refused);
  await a.saved.save(patsRow);
  await a.saved.setInList(refused, professionalId, true);
  for (let n = 1; n < limits.lists; n++) await makeList(user, `Made elsewhere ${n}`);
  await a.restart();
  await a.sync();
  assert.deepEqual([a.outbox.entries(), a.saved.get(refused.id)], [[], undefined]);
  assert.equal((await listsOnServer(user))[refused.name], undefined);
  assert.deepEqual(lostOn(a), [refused.name]);
  assert.equal((await user.get('/saved')).items.length, 1);
});

test('Undo puts an entry back on its lists, and a list back with its entries', async (t) => {
  const { user, devices, dave, list } = await twoDevices(t);
  const [a] = devices;
  for (const row of [a.saved.get(dave.id), a.saved.get(list.id)]) {
    await a.saved.remove(row);
    await a.sync();
    assert.notDeepEqual(await listsOnServer(user), { First: [dave.id] });
    await a.saved.save(row);
    assert.deepEqual(listsOn(a), { First: [dave.id] });
    await a.sync();
    assert.deepEqual(await listsOnServer(user), { First: [dave.id] });
  }
});

test('what a server fault set aside goes before a later change to its list', async (t) => {
  const { user, devices, dave, list } = await twoDevices(t);
  const [a] = devices;
  const { put } = a.api;
  a.api.put = async () => {
    throw Object.assign(new Error('Fault'), { status: 500, code: 'internal', isFinal: true });
  };
  await a.saved.save(patsRow);
  await a.saved.setInList(list, professionalId, true);
  const setAside = () => a.outbox.entries().filter((it) => it.kind === SAVED_CHANGE && it.refusal);
  await eventually(() => assert.equal(setAside().length, 2));
  a.api.put = put;
  await a.saved.setInList(list, dave.id, false);
  await a.sync();
  assert.deepEqual(await listsOnServer(user), { First: [professionalId] });
});

/**
 * What people do. `told.names` are those that someone typed and nobody saw and replaced.
 * `told.wishes` has each device's last wish for an entry on a list, and `told.removed` the ids of
 * what anyone removed.
 */
function actions(told) {
  let written = 0;
  function write() {
    told.names.add(`Name ${++written}`);
    return `Name ${written}`;
  }
  function wish(device, list, itemId, isIn) {
    const key = `${list.id} ${itemId}`;
    told.wishes.set(key, new Map(told.wishes.get(key)).set(device, isIn));
  }
  async function remove(device, row, undoes) {
    await device.saved.remove(row);
    if (undoes) return device.saved.save(row);
    told.removed.add(row.id);
    told.names.delete(row.name);
  }

  return {
    async create(device, { entry }) {
      const list = newList(write(), [entry.id]);
      wish(device, list, entry.id, true);
      await device.saved.save(list);
    },
    async rename(device, { list }) {
      told.names.delete(list.name);
      await device.saved.edit(list, { name: write() });
    },
    async tick(device, { list, entry }) {
      const isIn = !list.itemIds.includes(entry.id);
      wish(device, list, entry.id, isIn);
      await device.saved.setInList(list, entry.id, isIn);
    },
    removeList: (device, { list, undoes }) => remove(device, list, undoes),
    async removeEntry(device, { entry, undoes }) {
      const holding = device.saved.lists().filter(({ itemIds }) => itemIds.includes(entry.id));
      for (const list of undoes ? holding : []) wish(device, list, entry.id, true);
      await remove(device, entry, undoes);
    },
    sync: (device, { signal }) => device.sync(signal),
    restart: (device) => device.restart(),
  };
}

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(actions({})), 'tick', 'tick', 'rename', 'sync', 'sync'),
    on: fc.nat(1),
    which: fc.nat(5),
    isReferral: fc.boolean(),
    undoes: fc.constantFrom(true, true, false),
    signal: fc.record({ calls: fc.constantFrom(1, 2, 3, Infinity), losesReply: fc.boolean() }),
  }),
  { minLength: 15, maxLength: 30 },
);

test('two devices end with the same lists, and no name or tick is lost unseen', async (t) => {
  const merges = fc.asyncProperty(steps, async (script) => {
    const { user, devices, dave } = await twoDevices(t);
    const told = { names: new Set(['First']), wishes: new Map(), removed: new Set() };
    const act = actions(told);
    for (const step of script) {
      const device = devices[step.on];
      const { saved } = device;
      if (!saved.get(professionalId)) await saved.save(patsRow);
      const entry = (step.isReferral && saved.get(dave.id)) || saved.get(professionalId);
      const list = saved.lists()[step.which % saved.lists().length];
      await act[list ? step.action : 'create'](device, { ...step, entry, list });
    }

    for (const device of [...devices, ...devices]) await device.sync();
    const lists = await listsOnServer(user);
    for (const device of devices) {
      assert.deepEqual([device.outbox.entries(), listsOn(device)], [[], lists]);
    }
    const visible = [...Object.keys(lists), ...devices.flatMap(lostOn)];
    assert.deepEqual(
      [...told.names].filter((name) => !visible.includes(name)),
      [],
    );
    for (const [key, wishes] of told.wishes) {
      const [listId, itemId] = key.split(' ');
      if (told.removed.has(listId) || told.removed.has(itemId)) continue;
      const isIn = devices[0].saved.get(listId).itemIds.includes(itemId);
      assert.ok([...wishes.values()].includes(isIn), 'The outcome is one that nobody wished.');
    }
  });
  await fc.assert(merges, { seed: 44, numRuns: 20, endOnFailure: true });
});
