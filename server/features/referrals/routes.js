import { z } from 'zod';
import { categoryIds } from '#rules/categories.js';
import { referralChanges, referralRemoval } from '#rules/input/referral.js';
import { cursorTime, listOf, page, paging, rowsFor } from '#server/http/paging.js';
import { optional } from '#server/http/query.js';
import { done, id, idParams } from '#server/http/shapes.js';
import { searchFields } from '#server/features/discovery/search-input.js';
import { circleReferrals, countByCategory } from './circle.js';
import { ownReferrals, requireOwnReferral } from './own.js';
import { referralFilter } from './search.js';
import { circleReferralShape, referralShape } from './shapes.js';
import { removeReferral, saveReferral } from './writing.js';

const one = { params: idParams, response: { 200: referralShape } };
const contactKey = z.string().regex(/^-?\d{1,18}$/);

export default async function referralRoutes(app) {
  const { context } = app;

  app.get(
    '/referrals',
    {
      schema: {
        summary: 'Your entries for professionals who have no profile, newest first',
        querystring: z.object(paging(cursorTime, id)),
        response: { 200: listOf(referralShape) },
      },
    },
    async ({ user, query }) => {
      const rows = await ownReferrals(context, user, rowsFor(query));
      return page(rows, query.limit, (last) => [last.savedAt, last.id]);
    },
  );

  app.get(
    '/referrals/:id',
    { schema: { summary: 'One of your referrals', ...one } },
    ({ user, params }) => requireOwnReferral(context, user, params.id),
  );

  app.put(
    '/referrals/:id',
    {
      schema: {
        summary: 'Make a referral under a UUID of your own, or change the fields given',
        body: referralChanges,
        ...one,
      },
    },
    ({ user, params, body }) => saveReferral(context, user, params.id, body),
  );

  app.patch(
    '/referrals/:id',
    {
      schema: {
        summary: 'Change the fields given, but never bring back a removed referral',
        body: referralChanges,
        ...one,
      },
    },
    ({ user, params, body }) => saveReferral(context, user, params.id, body, { mayCreate: false }),
  );

  app.delete(
    '/referrals/:id',
    {
      schema: {
        summary: 'Remove a referral; harmless if repeated',
        params: idParams,
        body: referralRemoval.nullish(),
        response: { 200: done },
      },
    },
    async ({ user, params, body }) => {
      await removeReferral(context, user, params.id, body ?? {});
      return { ok: true };
    },
  );

  app.get(
    '/feed/referrals',
    {
      schema: {
        summary: "Your circle's referrals, one for each number: more friends first, then newer",
        querystring: z.object({
          category: optional(z.enum(categoryIds)),
          ...searchFields,
          friendId: optional(id),
          ...paging(z.int32(), cursorTime, contactKey),
        }),
        response: { 200: listOf(circleReferralShape) },
      },
    },
    async (request) => {
      const { user, query } = request;
      const matches = await referralFilter(context, request);
      const rows = await circleReferrals(context, user, matches, rowsFor(query));
      return page(rows, query.limit, (last) => [last.circleCount, last.sharedAt, last.contactKey]);
    },
  );

  app.get(
    '/feed/referrals/overview',
    {
      schema: {
        summary: "How many of your circle's referrals each category would list",
        querystring: z.object(searchFields),
        response: { 200: z.object({ categories: z.record(z.string(), z.int()) }) },
      },
    },
    async (request) => ({
      categories: await countByCategory(
        context,
        request.user,
        await referralFilter(context, request),
      ),
    }),
  );
}
