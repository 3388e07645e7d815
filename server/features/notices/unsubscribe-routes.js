import { z } from 'zod';
import { line } from '#rules/input/text.js';
import { noIndex, notice, sendPage } from '#server/pages/frame.js';
import { html } from '#server/pages/html.js';
import { unsubscribe } from './addresses.js';

const wording = {
  en: {
    question: 'Stop e-mails from Goodword?',
    stop: 'Unsubscribe',
    done: 'You are unsubscribed',
    doneHint: 'Your address is forgotten. You can ask for notices again in Settings.',
  },
  de: {
    question: 'Keine E-Mails mehr von Goodword?',
    stop: 'Abbestellen',
    done: 'Du hast abbestellt',
    doneHint: 'Deine Adresse ist gelöscht. In den Einstellungen kannst du sie wieder angeben.',
  },
};

const options = {
  config: { public: true },
  schema: { hide: true, params: z.object({ token: line({ max: 100 }) }) },
};

// Mail filters open every link, so only a POST unsubscribes. A mail app sends one by RFC 8058.
export default async function unsubscribeRoutes(app) {
  app.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    { parseAs: 'string' },
    async () => ({}),
  );

  app.get('/unsubscribe/:token', options, async ({ language }, reply) => {
    const { question: title, stop } = wording[language];
    const body = html`<section class="stack">
      <h1>${title}</h1>
      <form method="post"><button class="pill filled">${stop}</button></form>
    </section>`;
    return sendPage(reply, { title, head: noIndex, body });
  });

  app.post('/unsubscribe/:token', options, async ({ params: { token }, language }, reply) => {
    await unsubscribe(app.context, { token });
    const { done: title, doneHint: hint } = wording[language];
    const body = notice({ icon: 'checkmark', heading: html`<h1>${title}</h1>`, hint });
    return sendPage(reply, { title, head: noIndex, body });
  });
}
