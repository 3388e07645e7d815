import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { Linter } from 'eslint';
import { z } from 'zod';
import { describeIssue } from '#rules/input/describe.js';
import { wording } from './features/public-page/wording.js';
import { defineRefusals } from './http/refusals.js';
import { startTestServer } from './testing/server.js';

const server = await startTestServer();
after(() => server.close());

const root = new URL('../', import.meta.url);
const german = { 'accept-language': 'de' };

// Wordings stand beside the code that uses them, mostly unexported, so they are read from source.
const sourceFiles = ['server', 'rules']
  .flatMap((folder) =>
    readdirSync(new URL(folder, root), { recursive: true }).map((file) => `${folder}/${file}`),
  )
  .filter((file) => /(?<!\.test)\.js$/.test(file) && !/^rules\/search\b/.test(file));

const membersOf = (object) =>
  Object.fromEntries(
    object.properties.filter(({ key }) => key).map(({ key, value }) => [key.name, value]),
  );

/** The syntax nodes of each `{ en, de }` and each `problem(en, de)` in a file. */
function wordingsIn(file) {
  const found = [];
  const collect = {
    create: () => ({
      ObjectExpression(node) {
        const { en, de } = membersOf(node);
        if (en || de) found.push({ place: `${file}:${node.loc.start.line}`, en, de });
      },
      'CallExpression[callee.name="problem"]'({ arguments: [en, de], loc }) {
        if (en.type !== 'SpreadElement') found.push({ place: `${file}:${loc.start.line}`, en, de });
      },
    }),
  };
  const faults = new Linter().verify(readFileSync(new URL(file, root), 'utf8'), {
    plugins: { own: { rules: { collect } } },
    rules: { 'own/collect': 'error' },
  });
  assert.ok(!faults.some(({ fatal }) => fatal), `${file} can't be parsed`);
  return found;
}

const textOf = (node) => node.quasis?.map(({ value }) => value.cooked).join('%') ?? node.value;

/** Where one of a pair is missing, empty, takes other details, or is the other's sentence. */
function gapsIn({ place, en, de }) {
  if (!en || !de) return [`${place} lacks a language`];
  if (en.params?.length !== de.params?.length) return [`${place} takes other details`];
  if (en.params) return gapsIn({ place, en: en.body, de: de.body });
  if (en.properties && de.properties) {
    const [english, translated] = [membersOf(en), membersOf(de)];
    return Object.keys({ ...english, ...translated }).flatMap((key) =>
      gapsIn({ place: `${place} ${key}`, en: english[key], de: translated[key] }),
    );
  }
  const [english, translated] = [textOf(en), textOf(de)];
  if (english === '' || translated === '') return [`${place} is empty`];
  return /\w \w/.test(english) && english === translated ? [`${place} is not translated`] : [];
}

test('every refusal, validation message, mail and page text is in English and German', () => {
  const wordings = sourceFiles.flatMap(wordingsIn);
  for (const file of ['errors.js', 'describe.js', 'code-delivery.js', 'wording.js', 'paging.js']) {
    assert.ok(
      wordings.some(({ place }) => place.includes(file)),
      `No wording was found in ${file}`,
    );
  }
  assert.deepEqual(wordings.flatMap(gapsIn), []);
});

test('a refusal that lacks a language stops the server from loading', () => {
  for (const words of [{ en: 'No.' }, { de: 'Nein.' }]) {
    assert.throws(() => defineRefusals({ no: { status: 400, ...words } }), /English and German/);
  }
});

test('each kind of invalid value has a sentence of its own in both languages', () => {
  const issues = [
    [z.string(), undefined],
    [z.boolean(), 1],
    [z.number(), 'one'],
    [z.int(), 1.5],
    [z.enum(['a']), 'b'],
    [z.string().min(2), 'a'],
    [z.string().max(1), 'ab'],
    [z.array(z.any()).min(1), []],
    [z.array(z.any()).max(1), [1, 2]],
    [z.number().min(1), 0],
    [z.number().gt(1), 0],
    [z.number().max(1), 2],
  ].map(([schema, value]) => schema.safeParse(value).error.issues[0]);
  const sentences = issues.flatMap((issue) => [
    describeIssue(issue, 'en'),
    describeIssue(issue, 'de'),
  ]);
  for (const sentence of sentences) assert.match(sentence, /^[A-Z].+\.$/);
  assert.equal(new Set(sentences).size, issues.length * 2);
});

test("refusals come in the caller's language, and in English for any other", async () => {
  const user = await server.signUp();
  const messages = async (headers) => [
    (await server.visitor.request('GET', '/me', undefined, headers)).body.message,
    (await user.request('PATCH', '/me', { displayName: '' }, headers)).body.message,
  ];
  assert.deepEqual(await messages(german), [
    'Melde dich an, um fortzufahren.',
    'displayName: Fülle dieses Feld aus.',
  ]);
  assert.deepEqual(await messages({ 'accept-language': 'pt' }), [
    'Sign in to continue.',
    'displayName: Fill this in.',
  ]);
});

test('the German public pages hold none of the English texts', async () => {
  const { profile } = await server.signUpProfessional({
    socialLinks: [{ kind: 'instagram', url: '@pat' }],
  });
  const english = Object.values(wording.en).map((text) =>
    typeof text === 'function' ? text(profile.radiusKm) : text,
  );
  for (const slug of [profile.slug, 'nobody']) {
    const page = String(
      (await server.visitor.request('GET', `/p/${slug}`, undefined, german)).body,
    );
    assert.match(page, /<html lang="de">/);
    assert.deepEqual(
      english.filter((text) => page.includes(text)),
      [],
    );
  }
});
