import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { marked } from 'marked';
import { z } from 'zod';
import { legalPages } from '#rules/legal.js';
import { limits } from '#rules/limits.js';
import { LOCAL_KM } from '#rules/trust.js';
import { orNullIfMissing } from '#server/disk.js';
import { sendPage } from '#server/pages/frame.js';
import { html, trusted } from '#server/pages/html.js';

const LANGUAGES = ['en', 'de'];

const unnamed = {
  en: { operator: 'its operator', contact: 'No address has been published yet.' },
  de: { operator: 'seinem Betreiber', contact: 'Es wurde noch keine Adresse veröffentlicht.' },
};

/** The operator's page in this language, or their one for all languages, or else ours. */
async function readPage(folder, name, language) {
  const own = folder ? [`${name}.${language}.md`, `${name}.md`] : [];
  for (const file of own) {
    const text = await orNullIfMissing(readFile(join(folder, file)));
    if (text) return new TextDecoder().decode(text);
  }
  return readFile(new URL(`pages/${name}.${language}.md`, import.meta.url), 'utf8');
}

async function render({ operator, contact, folder }, name, language) {
  const values = {
    ...limits,
    localKm: LOCAL_KM,
    operator: operator ?? unnamed[language].operator,
    contact: contact ? html`<a href="mailto:${contact}">${contact}</a>` : unnamed[language].contact,
  };
  const tokens = marked.lexer(await readPage(folder, name, language));
  const markup = marked
    .parser(tokens)
    .replace(/{{(\w+)}}/g, (all, key) => html`${values[key] ?? all}`);
  return {
    title: tokens.find(({ type }) => type === 'heading')?.text ?? name,
    body: html`<section class="prose">${trusted(markup)}</section>`,
  };
}

export default async function legalRoutes(app) {
  for (const name of legalPages) {
    const pages = {};
    for (const language of LANGUAGES) {
      pages[language] = await render(app.context.settings.legal, name, language);
    }
    app.get(
      `/${name}`,
      {
        config: { public: true, instant: true },
        schema: {
          hide: true,
          querystring: z.object({ lang: z.enum(LANGUAGES).optional().catch(undefined) }),
        },
      },
      (request, reply) => {
        const language = request.query.lang ?? request.language;
        return sendPage(reply, { ...pages[language], language });
      },
    );
  }
}
