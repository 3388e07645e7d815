import multipart from '@fastify/multipart';
import { z } from 'zod';
import { limits } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { refuse as refuseRequest } from '#server/http/errors.js';
import { meters } from '#server/http/meters.js';
import { pace } from '#server/http/pacing.js';
import { defineRefusals } from '#server/http/refusals.js';
import { idParams } from '#server/http/shapes.js';
import { withinRateLimit } from '#server/core/quotas.js';
import { findMedia } from '#server/core/uploads.js';
import { isPublic, mayOpen } from './access.js';
import { mediaShape, withoutName } from '#server/core/media-shapes.js';
import { storeMedia, thumbnailKey } from './store.js';

export const uploads = { name: 'uploads', limit: limits.uploadsPerDay, window: DAY };

const refuse = defineRefusals({
  fileMissing: {
    status: 400,
    field: 'file',
    en: 'Send one whole file as the multipart field “file”.',
    de: 'Sende eine vollständige Datei im Multipart-Feld „file“.',
  },
  // Not 429: the app would keep retrying, and hold up every message behind this one.
  tooManyUploads: {
    status: 403,
    en: `You can upload ${uploads.limit} files a day. Try again tomorrow.`,
    de: `Du kannst ${uploads.limit} Dateien am Tag hochladen. Versuche es morgen erneut.`,
  },
});

/** Some clients, Expo's `fetch` among them, percent-encode the file's name. */
function decodedName(name) {
  try {
    return encodeURIComponent(decodeURIComponent(name)) === name ? decodeURIComponent(name) : name;
  } catch {
    return name;
  }
}

/** A part that breaks off is the client's fault, unlike a disk that fails while it is stored. */
async function* contentOf(part, user) {
  try {
    for await (const chunk of part.file) {
      await pace(user.id);
      yield chunk;
    }
  } catch {
    throw refuse.fileMissing();
  }
}

function disposition({ kind, name }) {
  const encoded = encodeURIComponent(name).replace(
    /['()]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return `${kind === 'image' ? 'inline' : 'attachment'}; filename*=UTF-8''${encoded}`;
}

export default async function mediaRoutes(app) {
  const { context } = app;
  // Size is counted while storing, where the refusal can name the limit of the file's kind.
  await app.register(multipart, {
    limits: { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024 },
  });

  async function receive(request) {
    const { user, query } = request;
    if (!(await withinRateLimit(context, uploads, user.id))) {
      throw refuse.tooManyUploads();
    }
    // The rest is the network's time, and photos take turns of their own.
    request.endTurn();
    const part = await request.file().catch(() => null);
    if (part?.fieldname !== 'file') throw refuse.fileMissing();
    const claim = { name: query.name ?? decodedName(part.filename ?? ''), mime: part.mimetype };
    return storeMedia(context, user.id, contentOf(part, user), claim);
  }

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a photo or document as the multipart field "file"',
        consumes: ['multipart/form-data'],
        querystring: z.object({ name: z.string().max(1000).optional() }),
        response: { 200: mediaShape },
      },
    },
    // The rest of a refused body is read and dropped, or the client would never see the answer.
    (request) => receive(request).finally(() => request.raw.unpipe().resume()),
  );

  const serve = (keyOf) => async (request, reply) => {
    const media = await findMedia(context, request.params.id);
    const open = media && (await isPublic(context, media));
    if (!open) {
      reply.header('cache-control', 'no-store');
      const viewer = request.headers.authorization && (await request.signIn());
      if (!media || !viewer || !(await mayOpen(context, viewer, media)))
        throw refuseRequest.notFound();
    }
    const file = await context.storage.read(keyOf(media.id));
    if (!file) throw refuseRequest.notFound();
    if (open) reply.header('cache-control', 'private, max-age=600');
    return reply
      .type(media.mime)
      .header('content-length', file.sizeBytes)
      .header('content-disposition', disposition(open ? withoutName(media) : media))
      .send(file.stream);
  };

  const download = (summary) => ({
    config: { public: true, compress: false, meters: meters.download },
    schema: { summary, params: idParams },
  });

  app.get(
    '/media/:id',
    download('A file. All but profile photos and visible gallery images need a token'),
    serve((id) => id),
  );
  app.get('/media/:id/thumbnail', download('A photo’s thumbnail'), serve(thumbnailKey));
}
