import { createHash } from 'node:crypto';
import { handoverScript } from './handover.js';
import { html, trusted } from './html.js';
import { disc } from './icons.js';
import { style } from './style.js';

const PREVIEW_LENGTH = 200;

const hashOf = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const contentSecurityPolicy = [
  "default-src 'none'",
  "img-src 'self'",
  `style-src ${hashOf(style)}`,
  `script-src ${hashOf(handoverScript)}`,
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

// The policy names the style by its hash, so not a character may change on the way.
const styleElement = trusted(`<style>${style}</style>`);

export const noIndex = html`<meta name="robots" content="noindex" />`;

/** What a messenger shows for a link. */
export function previewTags({ type = 'website', title, about, url, picture, isLarge }) {
  const letters = [...about.replace(/\s+/g, ' ')];
  const description =
    letters.slice(0, PREVIEW_LENGTH).join('') + (letters.length > PREVIEW_LENGTH ? '…' : '');
  return html`<meta name="description" content="${description}" />
    <link rel="canonical" href="${url}" />
    <meta property="og:type" content="${type}" />
    <meta property="og:site_name" content="Goodword" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    ${picture && html`<meta property="og:image" content="${picture}" />`}
    <meta name="twitter:card" content="${isLarge ? 'summary_large_image' : 'summary'}" />`;
}

export const notice = ({ icon, heading, hint, href, action }) =>
  html`<section class="notice">
    ${disc(icon)}${heading}
    <p>${hint}</p>
    ${href && html`<a class="pill filled" href="${href}">${action}</a>`}
  </section>`;

/** Answers with a whole page around `body`. */
export function sendPage(
  reply,
  { status = 200, title, head, body, language = reply.request.language },
) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Goodword</title>
        ${head}${styleElement}
      </head>
      <body>
        <header>
          <a class="wordmark" href="/app"><b>Good</b>word</a>
        </header>
        <main>${body}</main>
      </body>
    </html>`;
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .headers({
      'content-security-policy': contentSecurityPolicy,
      // Unpublishing and deletion must take effect at once.
      'cache-control': 'no-store',
    })
    .send(String(page));
}

/** The page for an address that leads nowhere, which never says why. */
export const unavailablePage = ({ unavailable, unavailableHint, openApp }) => ({
  status: 404,
  title: unavailable,
  head: noIndex,
  body: notice({
    icon: 'eye-off-outline',
    heading: html`<h1>${unavailable}</h1>`,
    hint: unavailableHint,
    href: '/app',
    action: openApp,
  }),
});

/** The code or slug at the end of a link. Messengers often take the punctuation after it along. */
export const codeIn = (tail) => tail.toLowerCase().match(/^([a-z\d-]+)[\s/.,;:!)]*$/)?.[1];
