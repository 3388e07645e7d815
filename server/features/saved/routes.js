import { z } from 'zod';
import { saveInput } from '#rules/input/saved.js';
import { cursorTime, listOf, page, paging, rowsFor } from '#server/http/paging.js';
import { done, id } from '#server/http/shapes.js';
import {
  announceSaved,
  removeSaved,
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
    async ({ user, params, body }) => {
      const row = await saveProfessional(context, user, params.professionalId, body);
      return announceSaved(context, user, row);
    },
  );

  app.delete(
    '/saved/:professionalId',
    {
      schema: {
        summary: 'Remove a professional from Saved; harmless if repeated',
        params: savedParams,
        response: { 200: done },
      },
    },
    async ({ user, params }) => {
      await removeSaved(context, user, params.professionalId);
      await tellDevices(context, user, { professionalId: params.professionalId, row: null });
      return { ok: true };
    },
  );
}
