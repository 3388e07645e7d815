import { randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { createSigner, createVerifier } from 'fast-jwt';
import { sql } from 'kysely';
import { DAY, later, MINUTE, SECOND } from '#rules/time.js';
import { opaque, prepared } from '#server/database/prepared.js';
import { afterCommit, inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { sha256 } from './hashes.js';

const ACCESS_LIFE = 15 * MINUTE;
const IDLE_LIFE = 365 * DAY;

const refuse = defineRefusals({
  signedOut: { status: 401, en: 'Sign in to continue.', de: 'Melde dich an, um fortzufahren.' },
});

export const signAccessToken = ({ keys, clock }, session) =>
  createSigner({
    algorithm: 'HS256',
    expiresIn: ACCESS_LIFE,
    key: keys.signing,
    clockTimestamp: clock.now().getTime(),
  })({
    sid: session.id,
    sub: session.userId,
  });

const secret = () => randomBytes(32).toString('base64url');

// A refresh token is `chain.secret`. One from before there were chains starts its own.
const chainOf = (refreshToken) => refreshToken.split('.')[0];

async function issueTokens(context, session, chain, generation) {
  const refreshToken = `${chain}.${secret()}`;
  await context.db
    .insertInto('refreshTokens')
    .values({ tokenHash: sha256(refreshToken), sessionId: session.id, generation })
    .execute();
  return { accessToken: signAccessToken(context, session), refreshToken };
}

const renewal = ({ clock }, chain) => ({
  chainHash: sha256(chain),
  expiresAt: later(clock.now(), IDLE_LIFE),
});

export const startSession = (outer, userId) =>
  inTransaction(outer, async (context) => {
    const chain = secret();
    const session = await context.db
      .insertInto('sessions')
      .values({ userId, ...renewal(context, chain) })
      .returningAll()
      .executeTakeFirst();
    return issueTokens(context, session, chain, 0);
  });

const rotate = (outer, refreshToken) =>
  inTransaction(outer, async (context) => {
    const { db, clock } = context;
    const chain = chainOf(refreshToken);
    const tokenHash = sha256(refreshToken);
    const token = db.selectFrom('refreshTokens').where('tokenHash', '=', tokenHash);
    const session = await db
      .updateTable('sessions')
      .set(renewal(context, chain))
      .where('id', '=', token.select('sessionId'))
      .where('expiresAt', '>', clock.now())
      .returning(['id', 'userId'])
      .executeTakeFirst();
    // Read under the session's lock, which the use of a successor may just have held.
    const current = session && (await token.select('generation').executeTakeFirst());
    if (!current) return null;
    await db
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', session.id)
      .where('generation', '<=', current.generation)
      .where('tokenHash', '<>', tokenHash)
      .execute();
    return issueTokens(context, session, chain, current.generation + 1);
  });

/** Takes any token that the session has ever had. */
export async function endSession({ db, realtime }, refreshToken) {
  const { rows } = await sql`
    delete from sessions where id in (
      select id from sessions where chain_hash = ${sha256(chainOf(refreshToken))}
      union select session_id from refresh_tokens where token_hash = ${sha256(refreshToken)})
    returning id`.execute(db);
  for (const { id } of rows) realtime.disconnect(id);
}

/**
 * A rotated token works until a successor is used, so a lost reply signs nobody out. One that
 * comes back after that was copied, and there is no telling by whom: the session ends for both.
 */
export async function refreshSession(context, refreshToken) {
  const tokens = await rotate(context, refreshToken);
  if (tokens) return tokens;
  await endSession(context, refreshToken);
  throw refuse.signedOut();
}

export async function endSessionsOf(context, userId) {
  await context.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await afterCommit(context, ({ realtime }) => realtime.disconnect(userId));
}

// Not `*`: a prepared statement breaks once a newer process's migration changes what it returns.
const usersOfSessions = (sessionIds) => sql`${prepared}
  select found.* from unnest(${opaque(sessionIds, 'uuid[]')}) as wanted, lateral (
    select users.id, auth_id, email_hash, phone_hash, display_name, photo_id, home_lat, home_lng,
      home_label, notifications, findable_by_phone,
      status, created_at, deletion_requested_at, sessions.id as session_id
    from sessions join users on users.id = user_id
    where sessions.id = wanted and status = 'active' offset 0
  ) found`;

const verifiers = new WeakMap();

/** What a valid access token says, or null. */
export function readAccessToken({ keys, clock }, text) {
  // A verifier is dear to make, and cannot be given a running clock, so expiry is checked here.
  if (!verifiers.has(keys)) {
    verifiers.set(
      keys,
      createVerifier({ algorithms: ['HS256'], key: keys.signing, ignoreExpiration: true }),
    );
  }
  try {
    const payload = verifiers.get(keys)(text);
    return clock.now() <= payload.exp * SECOND ? payload : null;
  } catch {
    return null;
  }
}

/**
 * Returns `userOfToken(payload)`: the active user behind what `readAccessToken` gave, with their
 * `sessionId`. Requests that arrive together share one query, and nothing is kept for later ones.
 */
export function createSignIn({ db }) {
  async function findUsers(sessionIds) {
    const { rows } = await usersOfSessions([...new Set(sessionIds)]).execute(db);
    const bySession = new Map(rows.map((user) => [user.sessionId, Object.freeze(user)]));
    return sessionIds.map((id) => bySession.get(id));
  }
  const users = new DataLoader(findUsers, { cache: false, batchScheduleFn: setImmediate });
  return async (payload) => {
    const user = payload && (await users.load(payload.sid));
    if (!user) throw refuse.signedOut();
    return user;
  };
}
