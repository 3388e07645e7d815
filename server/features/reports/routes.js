import { reportInput } from '#rules/input/report.js';
import { done } from '#server/http/shapes.js';
import { fileReport } from './filing.js';

export default async function reportRoutes(app) {
  app.post(
    '/reports',
    {
      schema: {
        summary: 'Report a person, or something that they posted, to the operator',
        body: reportInput,
        response: { 200: done },
      },
    },
    async ({ user, body }) => {
      await fileReport(app.context, user, body);
      return { ok: true };
    },
  );
}
