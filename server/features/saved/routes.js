import { z } from 'zod';
import { savedEditInput, savedRemovalInput, saveInput } from '#rules/input/saved.js';
import { cursorTime, listOf, page, paging, rowsFor } from '#server/http/paging.js';
import { done, id } from '#server/http/shapes.js';
import {
  announceSaved,
  editSaved,
  removeSaved,
  requireSaved,
  savedRows,
  tellDevices,
  saveProfessional,
  withProfessionals,
} from './saved.js';
import { savedParams, savedShape } from './shapes.js';

export default async function savedRoutes(app) {
  const { context } = app;

  app.get(
    '/saved',
    {
      schema: {
        summary: 'Your saved professionals with their profiles, newest first',
        querystring: z.object(paging(cursorTime, id)),
        response: { 200: listOf(savedShape) },
      },
    },
    async ({ user, query }) => {
      const rows = await savedRows(context, user, rowsFor(query));
      const { items, nextCursor } = page(rows, query.limit, (last) => [
        last.savedAt,
        last.professionalId,
      ]);
      return { items: await withProfessionals(context, user, items), nextCursor };
    },
  );

  app.put(
    '/saved/:professionalId',
    {
      schema: {
        summary: 'Save a professional, or change your private note',
        params: savedParams,
        body: saveInput,
        response: { 200: savedShape },
      },
    },
    async ({ user, params, body }) =>
      announceSaved(
        context,
        user,
        await saveProfessional(context, user, params.professionalId, body),
      ),
  );

  app.get(
    '/saved/:professionalId',
    {
      schema: {
        summary: 'One of your saved professionals',
        params: savedParams,
        response: { 200: savedShape },
      },
    },
    async ({ user, params }) => {
      const row = await requireSaved(context, user, params.professionalId);
      return (await withProfessionals(context, user, [row]))[0];
    },
  );

  app.patch(
    '/saved/:professionalId',
    {
      schema: {
        summary: 'Change your private note, if the professional is still saved',
        params: savedParams,
        body: savedEditInput,
        response: { 200: savedShape },
      },
    },
    async ({ user, params, body }) =>
      announceSaved(context, user, await editSaved(context, user, params.professionalId, body)),
  );

  app.delete(
    '/saved/:professionalId',
    {
      schema: {
        summary: 'Remove a professional from Saved; harmless if repeated',
        params: savedParams,
        body: savedRemovalInput.nullish(),
        response: { 200: done },
      },
    },
    async ({ user, params, body }) => {
      await removeSaved(context, user, params.professionalId, body ?? {});
      await tellDevices(context, user, { professionalId: params.professionalId, row: null });
      return { ok: true };
    },
  );
}
