import { Refusal } from '#server/http/refusals.js';
import { serveLinkPage } from '#server/pages/link-page.js';
import { claimPage } from './claim-page.js';
import { findByClaimCode, removeByClaimCode } from './claims.js';
import { codeParams } from './shapes.js';

export default async function claimPageRoutes(app) {
  const { context } = app;

  serveLinkPage(app, {
    kind: 'claim',
    summary: 'The page that the author of a referral sends to the professional',
    find: (code) => findByClaimCode(context, code),
    describe: claimPage,
  });

  // The page's "Remove me", which is a form with no fields.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async () => ({}),
  );
  app.post(
    '/claim/:code',
    { config: { public: true }, schema: { hide: true, params: codeParams } },
    async ({ params: { code } }, reply) => {
      await removeByClaimCode(context, code).catch((error) => {
        // The page then says that the link no longer works.
        if (!(error instanceof Refusal && error.status === 404)) throw error;
      });
      return reply.redirect(`/claim/${encodeURIComponent(code)}`, 303);
    },
  );
}
