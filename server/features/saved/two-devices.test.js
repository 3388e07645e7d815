import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { savedKinds } from '#mobile/entities/saved/kinds.js';
import { LOST_TEXTS } from '#mobile/entities/saved/lost-texts.js';
import * as drafts from '#mobile/features/editor/draft.js';
import { valuesOf } from '#mobile/features/editor/form-values.js';
import { PROFILE_PATH, saveDraft } from '#mobile/features/editor/saving.js';
import { offlineDevice } from '#server/testing/offline-device.js';
import { refer } from '#server/testing/referrals.js';
import { startTestServer } from '#server/testing/server.js';

const server = await startTestServer();
after(() => server.close());

const pros = [await server.signUpProfessional(), await server.signUpProfessional()];
const rowOf = ({ professionalId }) => savedKinds.professional.toRow({ professionalId });
const lostOn = (device) => (device.values.get(LOST_TEXTS) ?? []).map(({ text }) => text);
const notesOf = (rows) => Object.fromEntries(rows.map((row) => [row.professionalId, row.note]));
const notesOnServer = async (user) => notesOf((await user.get('/saved')).items);

/** Two devices of a professional who has saved the first of `pros`, both up to date. */
async function twoDevices(t) {
  const user = await server.signUpProfessional();
  await user.put(`/saved/${pros[0].professionalId}`, { note: 'First' });
  const devices = [await offlineDevice(user), await offlineDevice(user)];
  for (const device of devices) {
    await device.sync();
    Object.assign(device, { profile: await user.get(PROFILE_PATH), draft: null });
  }
  t.after(() => Promise.all(devices.map(({ outbox }) => outbox.close())));
  return { user, devices };
}

const firstRow = (device) => device.saved.get(pros[0].professionalId);

test('a removal that was undone offline leaves the other device’s note', async (t) => {
  const { user, devices } = await twoDevices(t);
  const [a, b] = devices;
  const row = firstRow(a);
  await a.saved.remove(row);
  await a.saved.save(row);
  await b.saved.edit(firstRow(b), { note: 'From B' });
  await b.sync();
  await a.sync();
  assert.deepEqual(Object.values(await notesOnServer(user)), ['From B']);
  assert.deepEqual([firstRow(a).note, lostOn(a)], ['From B', []]);
});

test('an edit never brings back what the other device removed, and its text is shown', async (t) => {
  const { user, devices } = await twoDevices(t);
  const [a, b] = devices;
  await a.saved.edit(firstRow(a), { note: 'From A' });
  await b.saved.remove(firstRow(b));
  await b.sync();
  await a.sync();
  assert.deepEqual(
    [await notesOnServer(user), firstRow(a), lostOn(a)],
    [{}, undefined, ['From A']],
  );
});

test('a referral’s number, website and trade are shown too, if another edit replaces them', async (t) => {
  const { user, devices } = await twoDevices(t);
  const [a, b] = devices;
  const { id } = await refer(user, { website: 'https://first.example/' });
  const fromA = { category: 'electrical', phone: '+351912000111', website: 'https://a.example/' };
  const fromB = { category: 'dentist', phone: '+351912000222', website: 'https://b.example/' };
  for (const device of devices) await device.sync();
  await a.saved.edit(a.saved.get(id), fromA);
  await b.saved.edit(b.saved.get(id), fromB);
  for (const device of devices) await device.sync();
  const { category, phone, website } = await user.get(`/referrals/${id}`);
  assert.deepEqual([{ category, phone, website }, lostOn(b)], [fromB, Object.values(fromA)]);
});

/** What people do. `giveUp(text)` marks a text that its user saw, and then replaced or removed. */
function actions({ write, giveUp }) {
  const savedOn = ({ profile }) => valuesOf(profile, {});
  const shownOn = (device) => drafts.valuesWith(device.draft, savedOn(device));
  const change = (device, changes) =>
    (device.draft = drafts.withChanges(device.draft, savedOn(device), changes));
  async function reload(device) {
    device.profile = await device.api.get(PROFILE_PATH);
    device.draft = drafts.settle(device.draft, savedOn(device));
    return device.profile;
  }

  return {
    async note(device, { pro }) {
      if (!device.saved.get(pro.professionalId)) await device.saved.save(rowOf(pro));
      const row = device.saved.get(pro.professionalId);
      giveUp(row.note);
      await device.saved.edit(row, { note: write() });
    },
    async remove(device, { pro, flag: undoes }) {
      const row = device.saved.get(pro.professionalId);
      if (!row) return;
      await device.saved.remove(row);
      if (undoes) await device.saved.save(row);
      else giveUp(row.note);
    },
    async removeThenUndoOnline(device, { pro }, other) {
      const row = device.saved.get(pro.professionalId);
      if (!row) return;
      await device.saved.remove(row);
      await device.sync();
      await other.sync();
      await device.saved.save(row);
    },
    sync: (device, { signal }) => device.sync(signal),
    restart: (device) => device.restart(),

    bio(device) {
      giveUp(shownOn(device).bio);
      change(device, { bio: write() });
    },
    addService(device) {
      const service = { name: write(), price: 10, currency: 'EUR', unit: 'fixed' };
      change(device, { services: [...shownOn(device).services, service] });
    },
    removeService(device) {
      const { services } = shownOn(device);
      if (services.length < 2) return;
      giveUp(services.at(-1).name);
      change(device, { services: services.slice(0, -1) });
    },
    refresh: (device) => device.online(() => reload(device)),
    async saveProfile(device, { signal, flag: takeTheirs }) {
      const attempt = { draft: device.draft, profile: device.profile, me: {} };
      const calls = { api: device.api, reload: () => reload(device) };
      const result = await device.online(() => saveDraft(calls, attempt), signal);
      if (result) {
        device.profile = result.profile;
        device.draft = drafts.afterSaving(device.draft, result.sent);
      }
      if (result !== null) return;
      for (const name of drafts.conflictsIn(device.draft, savedOn(device))) {
        giveUp((takeTheirs ? device.draft : device.profile)[name]);
        device.draft = drafts.resolve(device.draft, savedOn(device), name, { takeTheirs });
      }
    },
  };
}

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(actions({})), 'note', 'sync', 'saveProfile'),
    on: fc.nat(1),
    pro: fc.constantFrom(pros[0], pros[0], pros[1]),
    flag: fc.boolean(),
    signal: fc.record({ calls: fc.constantFrom(1, 2, 3, Infinity), losesReply: fc.boolean() }),
  }),
  { minLength: 15, maxLength: 30 },
);

test('nothing that either of two devices wrote, in Saved or the editor, is lost unseen', async (t) => {
  const keepsEverything = fc.asyncProperty(steps, async (script) => {
    const { user, devices } = await twoDevices(t);
    await user.patch(PROFILE_PATH, { published: false });
    const owed = new Set(['First']);
    let written = 0;
    function write() {
      owed.add(`Text ${++written}`);
      return `Text ${written}`;
    }
    const act = actions({ write, giveUp: (text) => owed.delete(text) });
    for (const step of script) await act[step.action](devices[step.on], step, devices[1 - step.on]);

    for (const device of [...devices, ...devices]) {
      await device.sync();
      await act.saveProfile(device, {});
      await act.saveProfile(device, {});
      assert.deepEqual([device.outbox.entries(), device.draft], [[], null]);
    }
    const notes = await notesOnServer(user);
    for (const device of devices) assert.deepEqual(notesOf(device.saved.rows()), notes);
    const { bio, services, published } = await user.get(PROFILE_PATH);
    const kept = [bio, ...services.map(({ name }) => name), ...Object.values(notes)];
    const visible = [...kept, ...devices.flatMap(lostOn)];
    assert.deepEqual(
      [...owed].filter((text) => !visible.includes(text)),
      [],
    );
    assert.equal(published, false);
  });
  await fc.assert(keepsEverything, { seed: 45, numRuns: 40, endOnFailure: true });
});
