import { randomBytes } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { DAY, later, MINUTE } from '#rules/time.js';
import { prepared } from '#server/database/prepared.js';
import { inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { sha256 } from './hashes.js';

const ACCESS_LIFE = 15 * MINUTE;
const IDLE_LIFE = 365 * DAY;

const refuse = defineRefusals({
  signedOut: { status: 401, en: 'Sign in to continue.', de: 'Melde dich an, um fortzufahren.' },
});

export const signAccessToken = ({ keys, clock }, session) =>
  new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setIssuedAt(clock.now())
    .setExpirationTime(later(clock.now(), ACCESS_LIFE))
    .sign(keys.signing);

async function issueTokens(context, session, generation) {
  const refreshToken = randomBytes(32).toString('base64url');
  await context.db
    .insertInto('refreshTokens')
    .values({ tokenHash: sha256(refreshToken), sessionId: session.id, generation })
    .execute();
  return { accessToken: await signAccessToken(context, session), refreshToken };
}

export const startSession = (outer, userId) =>
  inTransaction(outer, async (context) => {
    const session = await context.db
      .insertInto('sessions')
      .values({ userId, expiresAt: later(context.clock.now(), IDLE_LIFE) })
      .returningAll()
      .executeTakeFirst();
    return issueTokens(context, session, 0);
  });

/** A rotated token works until a successor is used, so a lost reply signs nobody out. */
export const refreshSession = (outer, refreshToken) =>
  inTransaction(outer, async (context) => {
    const { db, clock } = context;
    const tokenHash = sha256(refreshToken);
    const session = await db
      .updateTable('sessions')
      .from('refreshTokens')
      .set({ expiresAt: later(clock.now(), IDLE_LIFE) })
      .whereRef('sessions.id', '=', 'sessionId')
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', clock.now())
      .returning(['id', 'userId', 'generation'])
      .executeTakeFirst();
    if (!session) throw refuse.signedOut();
    await db
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', session.id)
      .where('generation', '<=', session.generation)
      .where('tokenHash', '<>', tokenHash)
      .execute();
    return issueTokens(context, session, session.generation + 1);
  });

export async function endSession({ db, realtime }, refreshToken) {
  const token = db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', sha256(refreshToken));
  const ended = await db
    .deleteFrom('sessions')
    .where('id', '=', token)
    .returning('id')
    .executeTakeFirst();
  if (ended) realtime.disconnect(ended.id);
}

// Not `*`: a prepared statement breaks once a newer process's migration changes what it returns.
const userOfSession = (sessionId) => sql`${prepared}
  select users.id, auth_id, email_hash, phone_hash, display_name, photo_id, home_lat, home_lng,
    home_label, notifications, status, created_at, deletion_requested_at, sessions.id as session_id
  from sessions join users on users.id = user_id
  where sessions.id = ${sessionId} and status = 'active'`;

/** What a valid access token says, or null. */
export async function readAccessToken({ keys, clock }, text) {
  const options = { algorithms: ['HS256'], currentDate: clock.now() };
  return (await jwtVerify(text, keys.signing, options).catch(() => null))?.payload ?? null;
}

/** The active user behind what `readAccessToken` gave, with their `sessionId`. */
export async function userOfToken({ db }, payload) {
  if (!payload) throw refuse.signedOut();
  const [user] = (await userOfSession(payload.sid).execute(db)).rows;
  if (!user) throw refuse.signedOut();
  return user;
}
