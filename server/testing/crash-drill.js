import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { say, startChat } from './chat.js';
import { upload } from './files.js';
import { startServerProcess } from './process.js';
import { eventually } from './wait.js';

/** Each makes one write, and returns a check that it is there. */
const writes = [
  async ({ seeker, conversation }) => {
    const { id, seq, text } = await say(seeker, conversation, randomUUID());
    return async ({ pro }) => {
      const path = `/conversations/${conversation.id}/messages?limit=1&after=${seq - 1}`;
      const [kept] = (await pro.get(path)).items;
      assert.deepEqual([kept?.id, kept?.text], [id, text]);
    };
  },
  async ({ seeker }) => {
    const content = `Invoice ${randomUUID()}`;
    const { url } = await upload(seeker, 'invoice.txt', content);
    return async (after) => assert.equal(String(await after.seeker.get(url)), content);
  },
  async ({ server, pro }) => {
    const author = await server.signUp();
    await server.recommend(author, pro);
    return async (after) => {
      const again = await after.server.signUp({ identifier: author.identifier, name: null });
      const { items } = await again.get('/me/recommendations');
      assert.deepEqual(
        items.map(({ state }) => state),
        ['verified'],
      );
    };
  },
];

async function writeUntilKilled(cast, kill) {
  const checks = writes.map(() => []);
  let killed = false;
  const keepWriting = async (write, kind) => {
    try {
      for (;;) checks[kind].push(await write(cast));
    } catch (error) {
      if (!killed) throw error;
    }
  };
  const writing = Promise.all([...writes.map(keepWriting), ...writes.map(keepWriting)]);
  const enough = randomInt(2, 8);
  await Promise.race([
    writing,
    eventually(() => assert.ok(checks.every(({ length }) => length >= enough))),
  ]);
  killed = true;
  await kill();
  await writing;
  return checks.flat();
}

async function assertNothingHalfWritten({ seeker, pro, conversation }) {
  const { items } = await seeker.get(`/conversations/${conversation.id}/messages?limit=2`);
  const next = await say(pro, conversation, 'Still here');
  assert.equal(next.seq, Math.max(...items.map(({ seq }) => seq)) + 1);
}

/**
 * Kills a server with SIGKILL in the middle of writes, `kills` times over, and fails unless every
 * acknowledged write is there after each restart. `alsoCrash` can bring the database down too.
 * Gives the number of writes checked.
 */
export async function crashDrill({ env, kills, alsoCrash }) {
  let server = await startServerProcess({ env });
  try {
    let cast = { server, ...(await startChat(server)) };
    const signIn = async (person) => ({
      ...person,
      ...(await server.signUp({ identifier: person.identifier, name: null })),
    });
    const everyCheck = [];
    for (let round = 1; round <= kills; round += 1) {
      const kill = () => Promise.all([server.stop('SIGKILL'), alsoCrash?.()]);
      const checks = await writeUntilKilled(cast, kill);
      everyCheck.push(...checks);

      server = await startServerProcess({ env });
      cast = { ...cast, server, seeker: await signIn(cast.seeker), pro: await signIn(cast.pro) };
      for (const check of round === kills ? everyCheck : checks) await check(cast);
      await assertNothingHalfWritten(cast);
    }
    return everyCheck.length;
  } finally {
    await server.stop();
  }
}
