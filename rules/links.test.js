import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkKinds, linkText, normalizeLink } from './links.js';

const accepted = [
  ['instagram', 'instagram.com/name', 'https://instagram.com/name'],
  ['instagram', '@name', 'https://instagram.com/name'],
  ['instagram', 'ana.plumbs ', 'https://instagram.com/ana.plumbs'],
  ['instagram', 'HTTP://WWW.Instagram.com/Name/ ', 'https://www.instagram.com/Name/'],
  ['facebook', 'm.me/name', 'https://m.me/name'],
  ['linkedin', 'lnkd.in/abc', 'https://lnkd.in/abc'],
  ['instagram', 'ig.me/m/name', 'https://ig.me/m/name'],
  ['tiktok', 'name', 'https://tiktok.com/@name'],
  ['x', 'twitter.com/name', 'https://twitter.com/name'],
  ['website', ' example.com/prices?a=1#b', 'https://example.com/prices?a=1#b'],
  ['website', 'müller-sanitär.de', 'https://müller-sanitär.de'],
  ['phone', '07400 123456', 'tel:+447400123456', 'GB'],
  ['phone', '(0044) 7400-123456', 'tel:+447400123456'],
];
for (const [kind, typed, url, region] of accepted) {
  test(`${kind} "${typed}" becomes ${url}, and stays so`, () => {
    assert.equal(normalizeLink(kind, typed, region), url);
    assert.equal(normalizeLink(kind, url), url);
    assert.ok(URL.canParse(url));
  });
}

test('no kind takes a script, another scheme or a disguised host', () => {
  const hostile = [
    'javascript:alert(1)',
    ' JaVaScRiPt://example.com/%0aalert(1)',
    'data:text/html,<script>',
    'ftp://example.com',
    'https://instagram.com@example.com',
    'https://example.com\\@instagram.com',
    'https://example.com/"><script>',
    'https://example.com/\u0000',
    'two words',
    '',
  ];
  for (const kind of linkKinds) {
    for (const typed of hostile) assert.equal(normalizeLink(kind, typed), null, `${kind} ${typed}`);
  }
});

test("a network's link must lead to that network", () => {
  assert.equal(normalizeLink('instagram', 'https://notinstagram.com/name'), null);
  assert.equal(normalizeLink('instagram', 'instagram.com.example.com/name'), null);
  assert.equal(normalizeLink('website', '@name'), null);
  assert.equal(normalizeLink('myspace', 'example.com'), null);
});

test('a national number needs its country', () => {
  assert.equal(normalizeLink('phone', '07400 123456'), null);
});

test('a link is shown without its scheme', () => {
  assert.equal(linkText('https://www.example.com/'), 'example.com');
  assert.equal(linkText('tel:+447400123456'), '+44 7400 123456');
});
