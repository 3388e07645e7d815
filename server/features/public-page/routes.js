import { z } from 'zod';
import { photoUrl } from '#server/core/users.js';
import { visibleGalleries } from '#server/features/gallery/gallery.js';
import { profileRecord, withOwner } from '#server/core/professionals.js';
import { codeIn, sendPage, unavailablePage } from '#server/pages/frame.js';
import { serveLinkPage } from '#server/pages/link-page.js';
import { profilePage } from './page.js';
import { recommendPage } from './recommend-page.js';
import { wording } from './wording.js';

const findListed = ({ db }, slug) =>
  withOwner(db).where('p.slug', '=', slug).where('p.listed', '=', true).executeTakeFirst();

async function listedProfile(context, slug) {
  const row = slug && (await findListed(context, slug));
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
      const profile = await listedProfile(context, codeIn(params['*']));
      if (!profile) return sendPage(reply, unavailablePage(wording[language]));
      const { publicUrl } = context.settings;
      const device = deviceOf(headers['user-agent']);
      return sendPage(reply, profilePage({ profile, language, publicUrl, device }));
    },
  );

  serveLinkPage(app, {
    kind: 'recommend',
    summary: 'The page on which a client writes a recommendation, before signing in',
    find: (slug) => findListed(context, slug),
    describe: recommendPage,
  });
}
