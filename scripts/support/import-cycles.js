// ESLint's import/no-cycle takes longer than the rest of lint together, and sees no .web twin.
import { readdirSync, readFileSync } from 'node:fs';
import { join, posix } from 'node:path';

const notSource = /^(?:\.|(?:node_modules|dist|ios|android)$)/;
// Prettier starts each such statement on a line of its own. An `import()` loads later: no cycle.
const staticImport = /^(?:import|(?:import|export)\s[^;'=]*?\sfrom) '([.#][^']*)'/gm;

const plain = ['', '.js', '.jsx'];
const phoneEndings = [...plain, '/index.js'];
const webEndings = ['.web.js', '.web.jsx', ...plain, '/index.web.js', '/index.js'];

/** The `[path, text]` of each script under `folder`. */
export const scriptsIn = (root, folder) =>
  readdirSync(join(root, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (entry.isDirectory()) return notSource.test(entry.name) ? [] : scriptsIn(root, path);
    return /\.jsx?$/.test(path) ? [[path, readFileSync(join(root, path), 'utf8')]] : [];
  });

function importsOf(file, texts, endings) {
  return [...texts.get(file).matchAll(staticImport)].flatMap(([, name]) => {
    const stem = name.startsWith('#') ? name.slice(1) : posix.join(posix.dirname(file), name);
    return endings.map((ending) => stem + ending).find((path) => texts.has(path)) ?? [];
  });
}

/** The cycles among `scripts`, as a phone or a browser resolves them, each as "a → b → a". */
export function importCycles(scripts) {
  const texts = new Map(scripts);
  const cycles = new Set();
  for (const endings of [phoneEndings, webEndings]) {
    const seen = new Set();
    const visit = (file, trail) => {
      if (trail.includes(file)) cycles.add([...trail.slice(trail.indexOf(file)), file].join(' → '));
      if (seen.has(file)) return;
      seen.add(file);
      for (const next of importsOf(file, texts, endings)) visit(next, [...trail, file]);
    };
    for (const file of texts.keys()) visit(file, []);
  }
  return [...cycles];
}
