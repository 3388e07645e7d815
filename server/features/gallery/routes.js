import { z } from 'zod';
import { id, idParams } from '#server/http/shapes.js';
import { addImage, moveImage, removeImage } from './changes.js';
import { ownGalleryFields } from './gallery.js';

const GALLERY = '/me/professional/gallery';
const response = { 200: z.object(ownGalleryFields) };

export default async function galleryRoutes(app) {
  const { context } = app;

  app.post(
    GALLERY,
    {
      schema: {
        summary: 'Add an uploaded image to your gallery',
        body: z.object({ mediaId: id }),
        response,
      },
    },
    ({ user, body }) => addImage(context, user, body.mediaId),
  );

  app.patch(
    `${GALLERY}/:id`,
    {
      schema: {
        summary: 'Move a gallery image, with Plus; position 0 is the cover',
        params: idParams,
        body: z.object({ position: z.int().min(0) }),
        response,
      },
    },
    ({ user, params, body }) => moveImage(context, user, params.id, body.position),
  );

  app.delete(
    `${GALLERY}/:id`,
    { schema: { summary: 'Remove an image from your gallery', params: idParams, response } },
    ({ user, params }) => removeImage(context, user, params.id),
  );
}
