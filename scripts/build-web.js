// Exports the web app into web/, unless that was built from the same sources.
// With --quick it compresses lightly, which saves some seconds.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import zlib from 'node:zlib';
import { expo, mobile, offlineExpo, root, thrift } from './support/programs.js';

const { values: options } = parseArgs({ options: { quick: { type: 'boolean', default: false } } });

const target = path.join(root, 'web');
const iconSet = path.join(mobile, 'dist/icons');
const STAMP = '.sources';
const NOT_SOURCES = /^(node_modules|rules|tests|dist|ios|android|\..*|.*\.test\.jsx?)$/;

async function filesUnder(folder) {
  const entries = await readdir(folder, { withFileTypes: true });
  const nested = entries
    .filter(({ name }) => !NOT_SOURCES.test(name))
    .map((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(file) : file;
    });
  return (await Promise.all(nested)).flat().sort();
}

const sources = [
  fileURLToPath(import.meta.url),
  ...(await filesUnder(mobile)),
  ...(await filesUnder(path.join(root, 'rules'))),
];

async function fingerprintSources() {
  const hash = createHash('sha256').update(`quick: ${options.quick}`);
  for (const file of sources) hash.update(path.relative(root, file)).update(await readFile(file));
  return hash.digest('hex');
}

async function cutIconSet() {
  const { writeIconSet } = await import('../mobile/web-config/icon-set.js');
  const code = sources.filter((file) => /\.jsx?$/.test(file));
  await writeIconSet(iconSet, code);
}

function exportApp(folder) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [...thrift, expo, 'export', '--platform=web', '--max-workers=1', '--output-dir', folder],
    {
      cwd: mobile,
      encoding: 'utf8',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        ...offlineExpo,
        // The web app talks to whichever server it was loaded from.
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_SERVER_URL: '',
        GOODWORD_WEB_BASE: '/app',
        GOODWORD_ICON_SET: iconSet,
      },
    },
  );
  if (status !== 0) throw new Error(`The web export failed.\n${stdout}${stderr}`);
}

async function precompress(file) {
  const content = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: options.quick ? 2 : 11 };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(content, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
}

async function listFilesInWorker(folder, files, version) {
  const worker = path.join(folder, 'worker.js');
  const needed = files
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => /^(_expo|assets)\/.*\.(js|css|ttf)$/.test(file));
  const build = JSON.stringify({ version, files: needed });
  await writeFile(worker, `self.build = ${build};\n${await readFile(worker, 'utf8')}`);
}

async function build(fingerprint) {
  // Built aside and swapped in, so a running server never serves half an export.
  const scratch = path.join(mobile, 'dist', `web-${process.pid}`);
  const fresh = path.join(scratch, 'new');
  try {
    await mkdir(scratch, { recursive: true });
    await cutIconSet();
    exportApp(fresh);
    const files = await readdir(fresh, { recursive: true });
    await listFilesInWorker(fresh, files, fingerprint);
    const compressible = files.filter((file) => /\.(js|css|html|ttf|json)$/.test(file));
    await Promise.all(compressible.map((file) => precompress(path.join(fresh, file))));
    await writeFile(path.join(fresh, STAMP), fingerprint);
    if (existsSync(target)) await rename(target, path.join(scratch, 'old'));
    await rename(fresh, target);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

const fingerprint = await fingerprintSources();
const built = await readFile(path.join(target, STAMP), 'utf8').catch(() => null);
if (built !== fingerprint) {
  console.log('Building the web app…');
  await build(fingerprint);
}
