import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importCycles } from './import-cycles.js';

const cyclesIn = (texts) => importCycles(Object.entries(texts));

test('a cycle is found through aliases, re-exports, bare imports and folders', () => {
  const texts = {
    'mobile/a.js': "import {\n  b,\n} from '#mobile/parts';",
    'mobile/parts/index.js': "export { b } from './B';",
    'mobile/parts/B.jsx': "import '../a.js';",
  };
  assert.deepEqual(cyclesIn(texts), [[...Object.keys(texts), 'mobile/a.js'].join(' → ')]);
});

test('a cycle is found whichever twin closes it', () => {
  for (const twin of ['b.js', 'b.web.js']) {
    const texts = { 'a.js': "import './b';", 'b.js': '', 'b.web.js': '', [twin]: "import './a';" };
    assert.deepEqual(cyclesIn(texts), [`a.js → ${twin} → a.js`]);
  }
});

test('a shared import, a later import and a comment make no cycle', () => {
  const texts = {
    'a.js': "import './b.js';\nimport './c.js';",
    'b.js': "import './c.js';",
    'c.js': "// import './a.js';\nexport const load = () => import('./a.js');",
  };
  assert.deepEqual(cyclesIn(texts), []);
});
