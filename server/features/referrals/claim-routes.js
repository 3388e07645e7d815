import { z } from 'zod';
import { confirmInput, swapInput } from '#rules/input/referral.js';
import { done, id, idParams } from '#server/http/shapes.js';
import { recommendationShape } from '#server/features/recommendations/shapes.js';
import { savedShape } from '#server/features/saved/shapes.js';
import {
  answerForNumber,
  claim,
  declineClaim,
  isReferredByNumber,
  readClaim,
  removeByClaimCode,
} from './claims.js';
import { claimShape, codeParams, referralShape } from './shapes.js';
import { confirm, swap } from './swap.js';

const ok = () => ({ ok: true });

export default async function claimRoutes(app) {
  const { context } = app;

  app.get(
    '/claims/:code',
    {
      schema: {
        summary: 'What a claim link holds, to fill in a profile from',
        params: codeParams,
        response: { 200: claimShape },
      },
    },
    ({ user, params }) => readClaim(context, user, params.code),
  );

  app.post(
    '/claims/:code',
    {
      schema: {
        summary: "Tell a referral's author that your published profile is the one they mean",
        params: codeParams,
        response: { 200: done },
      },
    },
    ({ user, params }) => claim(context, user, params.code).then(ok),
  );

  app.post(
    '/claims/:code/remove',
    {
      config: { public: true },
      schema: {
        summary: '"Remove me": unshare the referral for good',
        params: codeParams,
        response: { 200: done },
      },
    },
    ({ params }) => removeByClaimCode(context, params.code).then(ok),
  );

  app.get(
    '/me/professional/referrals',
    {
      schema: {
        summary: 'Whether shared referrals hold your verified number, once you have published',
        response: { 200: z.object({ waiting: z.boolean() }) },
      },
    },
    async ({ user }) => ({ waiting: await isReferredByNumber(context, user) }),
  );

  app.post(
    '/me/professional/referrals',
    {
      schema: {
        summary: 'Say whether to tell the authors of those referrals that you have joined',
        body: z.object({ tell: z.boolean() }),
        response: { 200: done },
      },
    },
    ({ user, body }) => answerForNumber(context, user, body).then(ok),
  );

  app.post(
    '/referrals/:id/confirm',
    {
      schema: {
        summary: 'Confirm a claim: post a recommendation, and save the profile in its place',
        params: idParams,
        body: confirmInput,
        response: { 200: recommendationShape },
      },
    },
    ({ user, params, body }) => confirm(context, user, params.id, body),
  );

  app.post(
    '/referrals/:id/swap',
    {
      schema: {
        summary: "Save a claimant's profile in a referral's place, and post nothing",
        params: idParams,
        body: swapInput,
        response: { 200: savedShape },
      },
    },
    ({ user, params, body }) => swap(context, user, params.id, body),
  );

  app.delete(
    '/referrals/:id/claimants/:professionalId',
    {
      schema: {
        summary: 'Say that a claimant is not the one you meant',
        params: idParams.extend({ professionalId: id }),
        response: { 200: referralShape },
      },
    },
    ({ user, params }) => declineClaim(context, user, params.id, params.professionalId),
  );
}
