import { sql } from 'kysely';
import { limits } from '#rules/limits.js';
import { inTransaction } from '#server/database/transaction.js';
import { defineRefusals } from '#server/http/refusals.js';
import { refuse as refuseProfile } from '#server/core/professionals.js';
import { ownGallery } from './gallery.js';

const { free, plus } = limits.galleryImages;

const refuse = defineRefusals({
  galleryFull: {
    status: 409,
    en: `Your gallery is full: the free plan holds ${free} images, and Plus holds ${plus}.`,
    de: `Deine Galerie ist voll: Der kostenlose Tarif fasst ${free} Bilder, Plus fasst ${plus}.`,
  },
  plusNeeded: {
    status: 403,
    en: 'Choosing the order and the cover needs the Plus plan.',
    de: 'Reihenfolge und Titelbild kannst du nur mit Plus wählen.',
  },
  imageUnknown: {
    status: 400,
    field: 'mediaId',
    en: 'Choose a JPEG or PNG image that you uploaded.',
    de: 'Wähle ein JPEG- oder PNG-Bild, das du hochgeladen hast.',
  },
  notInGallery: {
    status: 404,
    en: 'That image is no longer in your gallery.',
    de: 'Dieses Bild ist nicht mehr in deiner Galerie.',
  },
});

/** Changes take turns, so that the plan's limit holds. Resolves to the gallery afterwards. */
const changeGallery = (outer, user, change) =>
  inTransaction(outer, async (context) => {
    const profile = await context.db
      .selectFrom('professionals')
      .select(['id', 'userId'])
      .where('userId', '=', user.id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!profile) throw refuseProfile.noProfileYet();
    const { tier, gallery } = await ownGallery(context, profile);
    await change(context.db, { profile, tier, ids: gallery.map(({ id }) => id) });
    return ownGallery(context, profile);
  });

/** Adding an image twice changes nothing. */
export const addImage = (context, user, mediaId) =>
  changeGallery(context, user, async (db, { profile, tier, ids }) => {
    if (ids.includes(mediaId)) return;
    if (ids.length >= limits.galleryImages[tier]) throw refuse.galleryFull();
    const { rows } = await sql`
      insert into gallery_images (professional_id, media_id, upload_order, featured_order)
      select ${profile.id}, media.id, last + 1, last + 1
      from media, (
        select coalesce(max(greatest(upload_order, featured_order)), 0) as last
        from gallery_images where professional_id = ${profile.id}
      ) as gallery
      where media.id = ${mediaId} and uploaded_by = ${user.id} and kind = 'image'
      for share of media
      returning media_id`.execute(db);
    if (rows.length === 0) throw refuse.imageUnknown();
  });

/** The file turns private at once, and goes with the next sweep of unattached uploads. */
export const removeImage = (context, user, mediaId) =>
  changeGallery(context, user, (db, { profile }) =>
    db
      .deleteFrom('galleryImages')
      .where((where) => where.and({ professionalId: profile.id, mediaId }))
      .execute(),
  );

/** Position 0 is the cover. */
export const moveImage = (context, user, mediaId, position) =>
  changeGallery(context, user, async (db, { profile, tier, ids }) => {
    if (!ids.includes(mediaId)) throw refuse.notInGallery();
    if (tier !== 'plus') throw refuse.plusNeeded();
    const order = ids.filter((id) => id !== mediaId).toSpliced(position, 0, mediaId);
    await db
      .updateTable('galleryImages')
      .set({ featuredOrder: sql`array_position(${order}::uuid[], media_id)` })
      .where('professionalId', '=', profile.id)
      .execute();
  });
