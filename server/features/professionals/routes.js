import { z } from 'zod';
import { professionalChanges, professionalInput } from '#rules/input/professional.js';
import { line } from '#rules/input/text.js';
import { limits } from '#rules/limits.js';
import { inTransaction } from '#server/database/transaction.js';
import { listOf, page, paging } from '#server/http/paging.js';
import { id } from '#server/http/shapes.js';
import { lockUser, requireOnboarded } from '#server/core/users.js';
import { loadCards } from '#server/features/discovery/cards.js';
import { lookingNear } from '#server/http/query.js';
import { cardShape } from '#server/features/discovery/shapes.js';
import { viewerOf } from '#server/core/viewer.js';
import { ownGallery, ownGalleryFields } from '#server/features/gallery/gallery.js';
import { announcing } from './announce.js';
import { findByName } from './by-name.js';
import { changeProfile, ownProfile, saveProfile } from './own-profile.js';
import { loadProfiles, profileShape } from './profiles.js';
import { refuse } from '#server/core/professionals.js';
import { profileFields } from '#server/core/professional-shapes.js';

const ownProfileShape = cardShape
  .pick({
    id: true,
    userId: true,
    slug: true,
    category: true,
    otherCategories: true,
    lat: true,
    lng: true,
    areaLabel: true,
    radiusKm: true,
  })
  .extend({
    ...profileFields,
    ...ownGalleryFields,
    takenDown: z
      .boolean()
      .describe('By the operator. It cannot be published until they restore it'),
  });

export default async function professionalRoutes(app) {
  const { context } = app;
  const withGallery = async (profile) => ({ ...profile, ...(await ownGallery(context, profile)) });

  async function write(save, { user, body }) {
    requireOnboarded(user);
    const profile = await inTransaction(context, async (inner) => {
      const owner = await lockUser(inner, user.id);
      return announcing(inner, owner, () => save(inner, owner, body));
    });
    return withGallery(profile);
  }

  async function idOf(idOrSlug) {
    const { data } = id.safeParse(idOrSlug);
    if (data) return data;
    const row = await context.db
      .selectFrom('professionals')
      .select('id')
      .where('slug', '=', idOrSlug.toLowerCase())
      .executeTakeFirst();
    if (!row) throw refuse.profileUnavailable();
    return row.id;
  }

  app.get(
    '/me/professional',
    { schema: { summary: 'Your professional profile', response: { 200: ownProfileShape } } },
    async ({ user }) => withGallery(await ownProfile(context, user)),
  );

  app.put(
    '/me/professional',
    {
      schema: {
        summary: 'Create or replace your professional profile',
        body: professionalInput,
        response: { 200: ownProfileShape },
      },
    },
    (request) => write(saveProfile, request),
  );

  app.patch(
    '/me/professional',
    {
      schema: {
        summary: 'Change some fields of your professional profile',
        body: professionalChanges,
        response: { 200: ownProfileShape },
      },
    },
    (request) => write(changeProfile, request),
  );

  app.get(
    '/professionals',
    {
      schema: {
        summary: 'Find a published professional by name, in order to recommend them',
        querystring: lookingNear({
          name: line({ min: limits.shortestNameSearch, max: limits.searchText }),
          ...paging(z.int32().min(0)),
        }),
        response: { 200: listOf(cardShape) },
      },
    },
    async ({ user, query }) => {
      requireOnboarded(user);
      const viewer = viewerOf(user, query);
      const { name, limit, cursor: [skip] = [0] } = query;
      const ids = await findByName(context, viewer, name, { count: limit + 1, skip });
      const { items, nextCursor } = page(ids, limit, () => [skip + limit]);
      return { items: await loadCards(context, viewer, items), nextCursor };
    },
  );

  app.get(
    '/professionals/:id',
    {
      schema: {
        summary: 'A profile, by id or slug',
        params: z.object({ id: line({ max: 100 }) }),
        querystring: lookingNear(),
        response: { 200: profileShape },
      },
    },
    async ({ user, params, query }) => {
      const [profile] = await loadProfiles(context, viewerOf(user, query), [await idOf(params.id)]);
      if (!profile) throw refuse.profileUnavailable();
      return profile;
    },
  );
}
