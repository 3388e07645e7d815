// SVG in short words. A stroke is always round-ended, which gives the pictures one hand.

export const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const oval = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const disc = (x, y, radius, fill) => oval(x, y, radius, radius, fill);

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const stroke = (path, color, width) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

const joined = (parts) => parts.flat(Infinity).filter(Boolean).join('');

export const transformed = (transform, ...parts) =>
  `<g transform="${transform}">${joined(parts)}</g>`;

export const svg = (width, height, ...parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${joined(parts)}</svg>`;

export const WHITE = '#FFFFFF';
export const INK = '#2B3445';
export const STEEL = '#A9B4C2';
export const BRASS = '#D9A441';
export const SHADE = '#0F172A1A';
export const GLINT = '#FFFFFF59';
