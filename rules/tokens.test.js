import assert from 'node:assert/strict';
import { test } from 'node:test';
import { colors } from './tokens.js';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const surfaces = ['page', 'card', 'conversation', 'fill', 'tint'];

const backgroundsOfText = {
  heading: [...surfaces, 'pill', 'line'],
  body: [...surfaces, 'pill', 'line'],
  secondary: surfaces,
  brand: surfaces,
  danger: [...surfaces, 'dangerTint'],
  success: [...surfaces, 'successTint'],
  warning: [...surfaces, 'warningTint'],
  onBrand: ['brand'],
  onPill: ['pill'],
  onDanger: ['danger'],
  onInverse: ['inverse'],
  inverseBrand: ['inverse'],
};

test('light and dark name the same colours', () => {
  assert.deepEqual(Object.keys(colors.dark), Object.keys(colors.light));
});

for (const [scheme, palette] of Object.entries(colors)) {
  test(`${scheme} text passes WCAG AA on every surface that it is used on`, () => {
    for (const [text, backgrounds] of Object.entries(backgroundsOfText)) {
      for (const background of backgrounds) {
        const ratio = contrast(palette[text], palette[background]);
        assert.ok(ratio >= 4.5, `${text} on ${background} is ${ratio.toFixed(2)}`);
      }
    }
  });

  test(`${scheme} input borders stand out from a card`, () => {
    assert.ok(contrast(palette.inputBorder, palette.card) >= 3);
  });
}
