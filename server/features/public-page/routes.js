import { z } from 'zod';
import { photoUrl } from '#server/core/users.js';
import { visibleGalleries } from '#server/features/gallery/gallery.js';
import { profileRecord, withOwner } from '#server/core/professionals.js';
import { profilePage, unavailablePage } from './page.js';
import { contentSecurityPolicy } from './style.js';

async function listedProfile(context, typedSlug) {
  // Messaging apps often take the punctuation after a link for part of it.
  const [, slug] = typedSlug.toLowerCase().match(/^([a-z\d-]+)[\s/.,;:!)]*$/) ?? [];
  const row =
    slug &&
    (await withOwner(context.db)
      .where('p.slug', '=', slug)
      .where('p.listed', '=', true)
      .executeTakeFirst());
  if (!row) return null;
  const galleries = await visibleGalleries(context, [row.id]);
  return {
    ...profileRecord(context, row),
    photoUrl: photoUrl(row.photoId),
    gallery: galleries.get(row.id) ?? [],
  };
}

function deviceOf(userAgent = '') {
  if (/iPhone|iPad/.test(userAgent)) return 'ios';
  return /Android/.test(userAgent) ? 'android' : 'web';
}

export default async function publicPageRoutes(app) {
  const { context } = app;

  // A wildcard, so that even a mangled link gets the page and not a JSON error.
  app.get(
    '/p/*',
    {
      config: { public: true },
      schema: {
        summary: 'The public page of the published profile with this slug',
        params: z.object({ '*': z.string() }),
      },
    },
    async ({ params, language, headers }, reply) => {
      const profile = await listedProfile(context, params['*']);
      reply.type('text/html; charset=utf-8').headers({
        'content-security-policy': contentSecurityPolicy,
        // Unpublishing and deletion must take effect at once.
        'cache-control': 'no-store',
      });
      if (!profile) return reply.code(404).send(unavailablePage(language));
      const { publicUrl } = context.settings;
      return profilePage({ profile, language, publicUrl, device: deviceOf(headers['user-agent']) });
    },
  );
}
