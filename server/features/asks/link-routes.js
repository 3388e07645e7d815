import { sql } from 'kysely';
import { z } from 'zod';
import { firstName } from '#rules/first-name.js';
import { line } from '#rules/input/text.js';
import { serveLinkPage } from '#server/pages/link-page.js';
import { reachableBy } from '#server/core/blocks.js';
import { isOpen, wasSentTo } from './access.js';
import { choicesFor } from './answers.js';
import { askPage } from './link-page.js';
import { refuse } from './refusals.js';
import { choicesShape, linkedAskShape } from './shapes.js';

const params = z.object({ code: line({ max: 100 }).toLowerCase() });

async function findByCode(context, code, refine = (query) => query) {
  const ask = await context.db
    .selectFrom('asks as k')
    .innerJoin('users', 'users.id', 'k.authorId')
    .select(['k.id', 'k.authorId', 'text', 'category', 'displayName'])
    .where((where) => where.and({ code, status: 'active' }))
    .where(isOpen(context))
    .$call(refine)
    .executeTakeFirst();
  return ask && { ...ask, authorFirstName: firstName(ask.displayName) };
}

async function requireLinked(context, { user, params: { code } }) {
  const inCircle = sql`exists (
    select from friends where user_id = ${user.id} and friend_id = k.author_id)`;
  const ask = await findByCode(context, code, (query) =>
    query
      .select([wasSentTo(user.id).as('wasAsked'), inCircle.as('inCircle')])
      .where(reachableBy(user.id)),
  );
  if (!ask) throw refuse.askUnavailable();
  return { ...ask, isOwn: ask.authorId === user.id };
}

export default async function askLinkRoutes(app) {
  const { context } = app;

  serveLinkPage(app, {
    kind: 'ask',
    summary: "An ask's page, for friends without the app. It ends with its ask.",
    find: (code) => findByCode(context, code),
    describe: askPage,
  });

  app.get(
    '/ask-links/:code',
    {
      schema: { summary: 'The open ask behind a link', params, response: { 200: linkedAskShape } },
    },
    (request) => requireLinked(context, request),
  );

  app.get(
    '/ask-links/:code/choices',
    {
      schema: { summary: 'What you could answer it with', params, response: { 200: choicesShape } },
    },
    async (request) => ({
      items: await choicesFor(context, request.user, await requireLinked(context, request)),
    }),
  );
}
