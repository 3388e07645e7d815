import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js';
import exampleMobiles from 'libphonenumber-js/examples.mobile';
import { parseIdentifier, toE164 } from './identifier.js';

test('every spelling of a phone number is the same person', () => {
  const spellings = [
    ['+44 7400 123456'],
    ['07400 123456', 'GB'],
    ['07400 123456', 'gb'],
    ['(0044) 7400-123456'],
    ['(0044) 7400-123456', 'US'],
    ['(0044) 7400-123456', 'DE'],
    ['(+44) 7400.123.456'],
    ['+44 (0)7400 123456', 'FR'],
    ['011 44 7400 123456', 'US'],
    ['\u202a+44\u00a07400\u2011123456\u202c'],
    ['＋４４７４００１２３４５６'],
    ['+٤٤٧٤٠٠١٢٣٤٥٦'],
    ['tel:+447400123456'],
    ['+44 7\ufe0f400 123456\ufe0f'],
    ['०७४०० १२३४५६', 'GB'],
  ];
  for (const [typed, region] of spellings) {
    assert.deepEqual(
      parseIdentifier(typed, region),
      { kind: 'phone', value: '+447400123456' },
      typed,
    );
  }
});

test('a mobile number of any country is read in its national form', () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, exampleMobiles);
    assert.equal(toE164(example.formatNational(), country), example.number, country);
  }
});

test('an Italian number keeps its zero', () => {
  assert.equal(toE164('02 1234 5678', 'IT'), '+390212345678');
  assert.equal(toE164('+390212345678', 'DE'), '+390212345678');
});

test('short codes and empty entries are not numbers', () => {
  for (const region of ['DE', 'GB', 'US', 'IT', undefined]) {
    for (const typed of ['112', '11833', '222333', '*100#', '', ' ', 'Mum', null, undefined]) {
      assert.equal(toE164(typed, region), null, `${typed} in ${region}`);
    }
  }
});

test('a national number with no known country asks for one', () => {
  assert.deepEqual(parseIdentifier('07400 123456'), { problem: 'needsCountry' });
  assert.deepEqual(parseIdentifier('07400 123456', '419'), { problem: 'needsCountry' });
  assert.deepEqual(parseIdentifier('07400 1', 'GB'), { problem: 'invalid' });
});

test('a national number from another country asks for its code', () => {
  assert.deepEqual(parseIdentifier('0151 23456789', 'GB'), { problem: 'needsCountry' });
  assert.deepEqual(parseIdentifier('07400 123456', 'US'), { problem: 'needsCountry' });
  assert.deepEqual(parseIdentifier('087 123 4567', 'US'), { problem: 'needsCountry' });
  assert.deepEqual(parseIdentifier('(02) 5550 1234', 'US'), { problem: 'needsCountry' });
  assert.equal(toE164('09 99 99 99 99', 'CI'), '+2250999999999', 'a zero that belongs');
  assert.deepEqual(parseIdentifier('0044 7400 1234567890', 'US'), { problem: 'invalid' });
});

test('a number or a domain that has two forms is one person', () => {
  const people = [
    ['+5491123456780', '11 2345-6780', 'AR'],
    ['+5491123456780', '011 15 2345-6780', 'AR'],
    ['+5521987654320', '(21) 8765-4320', 'BR'],
    ['+523312345678', '+52 1 33 1234 5678'],
    ['+523312345678', '044 33 1234 5678', 'MX'],
    ['ana@bücher.example', 'Ana@XN--BCHER-KVA.example'],
  ];
  for (const [value, typed, region] of people) {
    assert.equal(parseIdentifier(typed, region).value, value, typed);
    assert.equal(parseIdentifier(value).value, value);
  }
});

test('a landline is dialled as it was typed', () => {
  assert.equal(toE164('11 4345-6780', 'AR'), '+541143456780');
  assert.equal(parseIdentifier('(21) 3765-4320', 'BR').value, '+552137654320');
});

test('an e-mail address loses its case and outer spaces, and nothing else', () => {
  assert.deepEqual(parseIdentifier(' Name@Example.COM '), {
    kind: 'email',
    value: 'name@example.com',
  });
  for (const address of ["o'neil+shop@mail.example.co.uk", 'jürgen@müller.example']) {
    assert.equal(parseIdentifier(address).value, address);
  }
});

test('what is not exactly one address is refused', () => {
  const refused = [
    'a@b',
    'a@@b.example',
    'a b@c.example',
    'a..b@c.example',
    'a@b.example,c@d.example',
    'a@b.example\nBcc: c',
    '<a@b.example>',
    `${'a'.repeat(250)}@b.example`,
  ];
  for (const typed of refused)
    assert.deepEqual(parseIdentifier(typed), { problem: 'invalid' }, typed);
});

test('any text gives a problem, or a value that reads back as itself', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.emailAddress(),
    fc.stringMatching(/^\+?[1-9][0-9 ]{6,14}$/),
  );
  fc.assert(
    fc.property(typed, fc.constantFrom('GB', 'DE', 'US', undefined), (text, region) => {
      const parsed = parseIdentifier(text, region);
      if (parsed.problem) assert.match(parsed.problem, /^(invalid|needsCountry)$/);
      else assert.deepEqual(parseIdentifier(parsed.value), parsed);
    }),
    { seed: 1, numRuns: 500 },
  );
});
