import { z } from 'zod';
import { refuse } from '#server/http/errors.js';
import { codeIn, noIndex, previewTags, sendPage, unavailablePage } from './frame.js';

const wording = {
  en: {
    unavailable: 'This link no longer works',
    unavailableHint: 'Check the link, or ask the person who sent it for a new one.',
    openApp: 'Open Goodword',
  },
  de: {
    unavailable: 'Dieser Link funktioniert nicht mehr',
    unavailableHint: 'Prüfe den Link oder bitte um einen neuen.',
    openApp: 'Goodword öffnen',
  },
};

const reasonShape = z.object({
  headline: z.string(),
  suggestedName: z.string().optional().describe("What the visitor's name probably is."),
});

/**
 * Serves a link that people send each other: a small page at `/KIND/CODE`, which leads to the same
 * path in the app, and its headline at `/links/KIND/CODE`, for the app's Welcome screen.
 *
 *   find(code)                            what the link is about, or nothing
 *   describe(found, { language, path })   `{ headline, about, body }`, and a `suggestedName` if any
 */
export function serveLinkPage(app, { kind, summary, find, describe }) {
  async function read(tail, language) {
    const code = codeIn(tail);
    const found = code && (await find(code));
    if (!found) return null;
    const path = `/${kind}/${found.code ?? code}`;
    return { path, ...describe(found, { language, path }) };
  }

  // A wildcard, so that even a mangled link gets a page and not a JSON error.
  app.get(
    `/${kind}/*`,
    { config: { public: true }, schema: { summary, params: z.object({ '*': z.string() }) } },
    async ({ params, language }, reply) => {
      const link = await read(params['*'], language);
      if (!link) return sendPage(reply, unavailablePage(wording[language]));
      const { headline: title, about, body, path } = link;
      const url = app.context.settings.publicUrl + path;
      return sendPage(reply, { title, body, head: [noIndex, previewTags({ title, about, url })] });
    },
  );

  app.get(
    `/links/${kind}/:code`,
    {
      config: { public: true },
      schema: {
        summary: `The headline of the page at /${kind}/{code}`,
        params: z.object({ code: z.string() }),
        response: { 200: reasonShape },
      },
    },
    async ({ params, language }, reply) => {
      const link = await read(params.code, language);
      if (!link) throw refuse.notFound();
      reply.header('cache-control', 'no-store');
      return link;
    },
  );
}
