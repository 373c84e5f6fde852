import fc from 'fast-check';
import { knownLink, linksIn } from './knownLinks.js';

const PAGE = 'https://example.org/fares';
const typed = (text) => [{ role: 'user', text }];

test.each([
  [`See ${PAGE}.`, [PAGE]],
  [`(${PAGE})`, [PAGE]],
  [`看看${PAGE}，谢谢`, [PAGE]],
  ['example.org/fares', [PAGE]],
  ['ann@example.org or ftp://example.org/a', []],
])('finds the web addresses in %s', (text, links) => {
  expect(linksIn(text)).toEqual(links);
});

test('whatever the model asks for, only a known spelling is opened', () => {
  const asked = fc.tuple(fc.constantFrom(PAGE, 'http://example.org/fares', 'https://x@example.org/fares'), fc.string());
  fc.assert(
    fc.property(asked, (parts) => {
      expect([PAGE, undefined]).toContain(knownLink(parts.join(''), typed(PAGE), []));
    }),
  );
  expect(knownLink('example.org/fares/#secret', typed(PAGE), [])).toBe(PAGE);
});

test('a source is known, but not an address that the model itself wrote', () => {
  expect(knownLink(PAGE, [], [{ url: PAGE }])).toBe(PAGE);
  expect(knownLink(PAGE, [{ role: 'assistant', text: '', urls: [PAGE] }], [])).toBe(PAGE);
  expect(knownLink(PAGE, [{ role: 'assistant', text: PAGE }], [])).toBeUndefined();
});
