const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const subsetFont = require('subset-font');

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** The icons that the code names in quotes, with their outlines, and the logos that it mentions. */
function iconsNamedIn(code) {
  const quoted = new Set(code.match(/(?<=['"`])[a-z][a-z\d-]*(?=['"`])/g));
  const isNamed = (name) =>
    quoted.has(name) ||
    quoted.has(name.replace(/-outline$/, '')) ||
    (name.startsWith('logo-') && code.includes(name.replace('logo-', '')));
  const glyphs = Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`));
  return Object.fromEntries(glyphs.filter(([name]) => isNamed(name)));
}

/** Writes Ionicons' font and its table of names to `folder`, cut to what the `sources` use. */
exports.writeIconSet = async (folder, sources) => {
  const texts = await Promise.all(sources.map((file) => readFile(file, 'utf8')));
  const icons = iconsNamedIn(texts.join('\n'));
  const whole = await readFile(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  const font = await subsetFont(whole, String.fromCodePoint(...Object.values(icons)));
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'Ionicons.ttf'), font);
  await writeFile(path.join(folder, 'Ionicons.json'), JSON.stringify(icons));
};
