import { sql } from 'kysely';
import { newestFirst } from '#server/database/newest-first.js';
import { person } from '#server/core/users.js';
import { pendingDetails } from '#server/core/verification.js';
import { acceptedQuote, chatted } from './evidence.js';
import { verification } from './verification.js';

export const isActive = sql`r.state in ('pending', 'verified')`;

const selectDetailed = (context, viewer) =>
  context.db
    .selectFrom('recommendations as r')
    .innerJoin('users as author', 'author.id', 'r.authorId')
    .selectAll('r')
    .select([
      'author.displayName',
      'author.photoId',
      'author.createdAt as authorSince',
      sql`${viewer.inCircle}`.as('inCircle'),
      viewer.isLocal.as('isLocal'),
      chatted.as('chatted'),
      acceptedQuote.as('acceptedQuote'),
      sql`case when r.state = 'pending' then ${verification.waitingFor(context)} end`.as(
        'waitingFor',
      ),
    ]);

function describe(viewer, { spamReason, waitingFor, ...row }) {
  return Object.assign(row, {
    author: person({ id: row.authorId, displayName: row.displayName, photoId: row.photoId }),
    isViewer: row.authorId === viewer.id,
    evidence: { hired: row.hired, chatted: row.chatted, acceptedQuote: row.acceptedQuote },
    ...(row.state === 'pending' &&
      pendingDetails({
        waitingFor,
        spamReason,
        authorSince: row.authorSince,
        postedAt: row.createdAt,
      })),
  });
}

const read = async (viewer, query) => (await query.execute()).map((row) => describe(viewer, row));

const selectOwn = (context, viewer) =>
  selectDetailed(context, viewer).where('r.authorId', '=', viewer.id);

export const ownRecommendation = async (context, viewer, id) =>
  (await read(viewer, selectOwn(context, viewer).where('r.id', '=', id)))[0];

export const ownActiveRecommendations = (context, viewer, professionalIds) =>
  read(
    viewer,
    selectOwn(context, viewer)
      .where(isActive)
      .where('r.professionalId', '=', sql`any(${professionalIds}::uuid[])`),
  );

/** Newest first, in every state. `after` is `[createdAt, id]`. */
export const ownRecommendations = (context, viewer, range) =>
  read(viewer, selectOwn(context, viewer).$call(newestFirst('r.createdAt', 'r.id', range)));

// A page is picked from the index alone, since a popular professional has thousands.
const pageFor = (viewer, professionalId, { count, after }) => sql`(
  select * from (
    select ${viewer.inCircle} as by_friend, r.created_at, r.author_id, r.professional_id
    from recommendations r where r.professional_id = ${professionalId} and ${viewer.sees}
    union all
    select false, r.created_at, r.author_id, r.professional_id from recommendations r
    where r.professional_id = ${professionalId} and r.author_id = ${viewer.id} and r.state = 'pending'
  ) shown
  where ${after ? sql`(by_friend, created_at, author_id) < (${sql.join(after)})` : sql`true`}
  order by 1 desc, 2 desc, 3 desc limit ${count})`;

const readPicked = (context, viewer, picked) =>
  read(
    viewer,
    selectDetailed(context, viewer)
      .innerJoin(picked.as('picked'), (join) =>
        join
          .onRef('picked.authorId', '=', 'r.authorId')
          .onRef('picked.professionalId', '=', 'r.professionalId'),
      )
      .where(isActive)
      .orderBy('picked.byFriend', 'desc')
      .orderBy('r.createdAt', 'desc')
      .orderBy('r.authorId', 'desc'),
  );

/** The circle's first, then newest first. `after` is `[inCircle, createdAt, authorId]`. */
export const recommendationsFor = (context, viewer, professionalId, range) =>
  readPicked(context, viewer, pageFor(viewer, professionalId, range));

/** The first `count` of that order for each of several professionals. */
export function firstRecommendationsFor(context, viewer, professionalIds, count) {
  const pages = sql`(
    select page.* from unnest(${professionalIds}::uuid[]) as wanted (id),
      lateral ${pageFor(viewer, sql`wanted.id`, { count })} page)`;
  return readPicked(context, viewer, pages);
}

/** What a friend recommends, by category. `after` is `[category, professionalId]`. */
export const recommendationsBy = (context, viewer, friendId, { count, after }) =>
  read(
    viewer,
    selectDetailed(context, viewer)
      .innerJoin('professionals as p', 'p.id', 'r.professionalId')
      .select('p.category')
      .where('r.authorId', '=', friendId)
      .where(viewer.sees)
      .where(viewer.seesProfessional)
      .$if(Boolean(after), (query) => query.where(sql`(p.category, p.id) > (${sql.join(after)})`))
      .orderBy('p.category')
      .orderBy('p.id')
      .limit(count),
  );
