import { createRequire } from 'node:module';
import { categories } from '#rules/categories.js';
import { linkIcon, linkKinds } from '#rules/links.js';
import { html, trusted } from './html.js';

const ionicons = createRequire(import.meta.url)('@iconify-json/ion/icons.json');

const used = [
  ...categories.map((category) => category.icon),
  ...linkKinds.map(linkIcon),
  ...['location', 'navigate', 'chatbubble', 'map-outline', 'people', 'eye-off-outline'],
];

/** The app's icons as inline SVG, by Ionicons name. */
export const icons = Object.fromEntries(
  used.map((name) => {
    const { body, width = ionicons.width } = ionicons.icons[name];
    return [
      name,
      html`<svg viewBox="0 0 ${width} ${width}" aria-hidden="true">${trusted(body)}</svg>`,
    ];
  }),
);
