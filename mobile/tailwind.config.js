const { colors, fontSizes, layout, radii } = require('../rules/tokens.js');

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const remap = (tokens, toEntry) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => toEntry(kebab(name), value)));
const variables = (palette) => remap(palette, (name, hex) => [`--${name}`, channels(hex)]);

// Colours are variables, so one class such as `bg-card` serves light and dark.
module.exports = {
  content: { relative: true, files: ['./{app,components,entities,features}/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: remap(colors.light, (name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      borderRadius: remap(radii, (name, size) => [name, `${size}px`]),
      fontSize: remap(fontSizes, (name, size) => [
        `size-${name}`,
        [`${size}px`, `${Math.round(size * 1.35)}px`],
      ]),
      maxWidth: { content: `${layout.content}px`, sheet: `${layout.sheet}px` },
      spacing: { touch: `${layout.touchTarget}px`, sidebar: `${layout.sidebar}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(colors.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(colors.dark) },
      }),
  ],
};
