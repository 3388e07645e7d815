// Draws the app's icons into mobile/assets/images: a speech bubble with a tick in it.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors } from '#rules/tokens.js';

const folder = fileURLToPath(new URL('../mobile/assets/images/', import.meta.url));
const { brand, onBrand } = colors.light;

const mark = (scale) => `
  <mask id="tick">
    <rect width="100" height="100" fill="white"/>
    <path d="M38 47.5l8.5 8.5L63 39" fill="none" stroke="black" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path mask="url(#tick)" fill="${onBrand}" d="M38 23h24a18 18 0 0 1 18 18v12a18 18 0 0 1-18 18H46l-13 10.5q-3 2-3-1.5V69.1A18 18 0 0 1 20 53V41a18 18 0 0 1 18-18z"/>
  </g>`;

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${brand}"/>`;

const icons = {
  icon: { size: 1024, drawing: ground(0) + mark(1) },
  'adaptive-icon': { size: 1024, drawing: mark(0.68) },
  badge: { size: 512, drawing: ground(23) + mark(1.05) },
};

await mkdir(folder, { recursive: true });
for (const [name, { size, drawing }] of Object.entries(icons)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`${folder}${name}.png`);
}
