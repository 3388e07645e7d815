import { sql } from 'kysely';
import { z } from 'zod';
import { limits } from '#rules/limits.js';
import { tiers } from '#rules/plans.js';
import { mediaShape, presentMedia, withoutName } from '#server/core/media-shapes.js';
import { hasPlus, planOf } from '#server/features/plans/entitlements.js';

export const ownGalleryFields = {
  tier: z.enum(tiers),
  tierExpiresAt: z.date().nullable(),
  gallery: z.array(mediaShape.extend({ hidden: z.boolean() })),
};

/**
 * The images of these professionals, each with its `position` and whether the owner's plan leaves
 * it `hidden`. Plus shows all in the chosen order; free shows the first few by upload.
 */
function arranged(context, professionalIds) {
  const plus = hasPlus(context, 'p.userId');
  const position = sql`row_number() over (
    partition by p.id order by case when ${plus} then g.featured_order else g.upload_order end)`;
  return context.db
    .selectFrom('galleryImages as g')
    .innerJoin('professionals as p', 'p.id', 'g.professionalId')
    .select(['g.professionalId', 'g.mediaId', 'p.listed', position.as('position')])
    .select(sql`${position} > ${limits.galleryImages.free} and not ${plus}`.as('hidden'))
    .where('p.id', 'in', professionalIds)
    .as('image');
}

const withMedia = (context, professionalIds) =>
  context.db
    .selectFrom(arranged(context, professionalIds))
    .innerJoin('media', 'media.id', 'image.mediaId')
    .selectAll('media')
    .select(['image.professionalId', 'image.hidden'])
    .orderBy('image.position');

/** The images that others see, for each professional's id. */
export async function visibleGalleries(context, professionalIds) {
  const galleries = new Map(professionalIds.map((id) => [id, []]));
  if (galleries.size === 0) return galleries;
  const rows = await withMedia(context, professionalIds)
    .where('image.hidden', '=', false)
    .execute();
  for (const row of rows) galleries.get(row.professionalId).push(presentMedia(withoutName(row)));
  return galleries;
}

/** The owner's tier and every image. */
export async function ownGallery(context, profile) {
  const { tier, expiresAt } = await planOf(context, profile.userId);
  const rows = await withMedia(context, [profile.id]).execute();
  return { tier, tierExpiresAt: expiresAt, gallery: rows.map(presentMedia) };
}

/** Whether anyone may open this file: it shows in the gallery of a published, active profile. */
export async function isPublicGalleryImage(context, mediaId) {
  const { db } = context;
  const owner = db
    .selectFrom('galleryImages')
    .select('professionalId')
    .where('mediaId', '=', mediaId);
  const shown = await db
    .selectFrom(arranged(context, owner))
    .select('image.mediaId')
    .where((where) => where.and({ mediaId, listed: true, hidden: false }))
    .executeTakeFirst();
  return Boolean(shown);
}
