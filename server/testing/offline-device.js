import { setImmediate as nextTurn } from 'node:timers/promises';
import { sendChange } from '#mobile/entities/saved/delivery.js';
import { createSaved } from '#mobile/entities/saved/saved.js';
import { createOutbox } from '#mobile/platform/outbox-queue.js';
import { isRefusal } from '#mobile/platform/retry.js';

const asStored = (value) => JSON.parse(JSON.stringify(value));

/** The app's own Saved, outbox and values, over a disk in memory and a signal that comes and goes. */
export async function offlineDevice(user) {
  const disk = { outbox: new Map(), rows: new Map(), values: new Map() };
  let signal = { calls: 0 };

  const call = (method) => async (path, given) => {
    const mine = signal;
    if (mine.calls-- <= 0) throw Object.assign(new Error('Offline'), { status: 0 });
    const { status, body } = await (method === 'GET'
      ? user.request(method, `${path}?${new URLSearchParams(asStored(given ?? {}))}`)
      : user.request(method, path, given));
    if (mine.calls === 0 && mine.losesReply) throw Object.assign(new Error('Cut'), { status: 0 });
    if (status >= 300) throw Object.assign(new Error(body.message), { ...body, status });
    return body;
  };
  const methods = ['get', 'put', 'patch', 'delete'];
  const device = {
    api: Object.fromEntries(methods.map((name) => [name, call(name.toUpperCase())])),
    values: {
      get: (name) => disk.values.get(name) ?? null,
      set: async (name, value) => disk.values.set(name, asStored(value)),
    },
    restart,
    online,
    sync,
  };
  let failed = false;

  async function restart() {
    await device.outbox?.close();
    device.outbox = await createOutbox({
      storage: {
        load: () => asStored([...disk.outbox.values()]),
        write: async (entry) => disk.outbox.set(entry.id, asStored(entry)),
        remove: async (id) => disk.outbox.delete(id),
      },
      send: ({ payload }) =>
        sendChange(payload, device).catch((error) => {
          failed = !isRefusal(error);
          throw error;
        }),
      onRefused: ({ id, refusal }) => refusal.code !== 'internal' && device.outbox.discard(id),
    });
    const { add } = device.outbox;
    device.outbox.add = (entry) => add({ id: crypto.randomUUID(), ...entry });
    device.saved = createSaved(device, {
      rows: asStored([...disk.rows.values()]),
      room: Infinity,
      async update(rows, goneIds) {
        rows.forEach((row) => disk.rows.set(row.id, asStored(row)));
        goneIds.forEach((id) => disk.rows.delete(id));
      },
    });
  }

  /** Runs `action` with a signal that lasts for so many `calls`, and may lose the last reply. */
  async function online(action, { calls = Infinity, losesReply = false } = {}) {
    await nextTurn();
    signal = { calls, losesReply };
    try {
      return await action();
    } catch (error) {
      if (error.status !== 0) throw error;
    } finally {
      signal = { calls: 0 };
    }
  }

  /** Sends what is unsent, then loads the list, as far as the signal lasts. */
  function sync(lasting) {
    return online(async () => {
      failed = false;
      device.outbox.flush();
      while (!failed && device.outbox.entries().length > 0) await nextTurn();
      await device.saved.reload();
    }, lasting);
  }

  await restart();
  return device;
}
