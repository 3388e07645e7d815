import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

/** The namespaces that a language's index lists. */
function textsOf(language) {
  const read = (file) => readFileSync(path.join(import.meta.dirname, language, file), 'utf8');
  const listed = [...read('index.js').matchAll(/'\.\/([\w-]+)\.json'/g)];
  return Object.fromEntries(listed.map(([, name]) => [name, JSON.parse(read(`${name}.json`))]));
}

const [en, de] = [textsOf('en'), textsOf('de')];

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

// "One friend" needs no count, so a singular may leave it out in either language. A trade's name
// takes the case that each language's sentence needs.
const placeholders = (key, text) =>
  [...new Set(text.replace(/{{(accusative|dative)}}/g, '{{nominative}}').match(/{{\w+}}/g))]
    .filter((name) => !(key.endsWith('_one') && name === '{{count}}'))
    .sort();

const outline = (texts) =>
  Object.fromEntries(flatten(texts).map(([key, text]) => [key, placeholders(key, text)]));

test('English and German have the same texts, with the same placeholders', () => {
  assert.deepEqual(outline(de), outline(en));
  assert.deepEqual(
    [...flatten(en), ...flatten(de)].filter(([, text]) => !text.trim()),
    [],
  );
});

const hookCall = /useTranslation\('([\w-]+)'(?:, { keyPrefix: '([^']+)')?/g;

test('every text that the code names exists', () => {
  const known = new Set(flatten(en).map(([key]) => key.replace(/_(zero|one|other)$/, '')));
  const missing = ['components', 'entities', 'features', 'hooks', 'platform'].flatMap((name) => {
    const folder = path.join(import.meta.dirname, '../..', name);
    const files = readdirSync(folder, { recursive: true }).filter((file) => /\.jsx?$/.test(file));
    return files.flatMap((file) => {
      const source = readFileSync(path.join(folder, file), 'utf8');
      if (source.includes('keyPrefix: `')) return [];
      const declared = [...source.matchAll(hookCall)].map(([, space, prefix]) =>
        prefix ? `${space}.${prefix}` : space,
      );
      // A file that is handed its `t` may use any namespace.
      const spaces = declared.length > 0 ? [...declared, 'common'] : Object.keys(en);
      const exists = (key) =>
        key.includes(':')
          ? known.has(key.replace(':', '.'))
          : spaces.some((space) => known.has(`${space}.${key}`));
      const keys = [...source.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key);
      return keys.filter((key) => !exists(key)).map((key) => `${file}: ${key}`);
    });
  });
  assert.deepEqual(missing, []);
});
