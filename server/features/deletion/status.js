import { limits } from '#rules/limits.js';
import { DAY, later } from '#rules/time.js';
import { refuse } from '#server/http/errors.js';
import { readAccessToken } from '#server/core/sessions.js';
import { findUser } from '#server/core/users.js';

/** The account being deleted that an access token was for. A device may come back weeks later. */
export async function deletedOwnerOf(context, accessToken) {
  const clock = { now: () => later(context.clock.now(), -limits.erasureDays * DAY) };
  const token = readAccessToken({ ...context, clock }, accessToken);
  const user = token && (await findUser(context, token.sub));
  if (user?.status !== 'deleting') throw refuse.notFound();
  return user;
}
