import { conversationsOf } from '#server/features/chat/membership.js';
import { isPublicGalleryImage } from '#server/features/gallery/gallery.js';

const exists = async (query) => Boolean(await query.limit(1).executeTakeFirst());

/** Anyone may open an active user's photo, and the gallery images that a public page shows. */
export async function isPublic(context, media) {
  const asPhoto = context.db
    .selectFrom('users')
    .select('id')
    .where((where) => where.and({ photoId: media.id, status: 'active' }));
  return (await exists(asPhoto)) || isPublicGalleryImage(context, media.id);
}

/** Any other file opens for its uploader, and for the two in a conversation that it was sent to. */
export async function mayOpen({ db }, viewer, media) {
  const sentTo = db.selectFrom('messages').select('conversationId').where('mediaId', '=', media.id);
  return (
    media.uploadedBy === viewer.id ||
    exists(conversationsOf(db, viewer.id).where('conversations.id', 'in', sentTo))
  );
}
