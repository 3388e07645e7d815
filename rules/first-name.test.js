import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstName } from './first-name.js';

test('a first name skips titles and ornaments', () => {
  const cases = {
    'Maya Okafor': 'Maya',
    'Dr. med. Anna Weiß': 'Anna',
    'Anne-Marie O’Neill': 'Anne-Marie',
    'Dave’s Plumbing': 'Dave',
    '🔧 Dave Byrne': 'Dave',
    'Dr.': 'Dr.',
    'علي حسن': 'علي',
  };
  for (const [name, first] of Object.entries(cases)) assert.equal(firstName(name), first);
});
