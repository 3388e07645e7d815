import { createRequire } from 'node:module';
import { html, trusted } from './html.js';

const ionicons = createRequire(import.meta.url)('@iconify-json/ion/icons.json');

/** One of the app's icons as inline SVG, by its Ionicons name. */
export function icon(name) {
  const { body, width = ionicons.width } = ionicons.icons[name];
  return html`<svg viewBox="0 0 ${width} ${width}" aria-hidden="true">${trusted(body)}</svg>`;
}

export const disc = (name) => html`<span class="disc">${icon(name)}</span>`;
