import fc from 'fast-check';
import { siteOf, webAddress } from './links.js';

test('every http(s) address is one, and no other scheme is', () => {
  const otherScheme = fc.constantFrom('javascript', ' JavaScript', 'data', 'file', 'intent', 'castlark', 'blob:https');
  fc.assert(
    fc.property(fc.webUrl(), otherScheme, (address, scheme) => {
      expect(webAddress(address).href).toBe(new URL(address).href);
      expect(webAddress(address.replace(/^https?/, scheme))).toBeNull();
    }),
  );
});

test('a site is the host that the link really leads to', () => {
  expect(['https://www.rail.example/a', 'https://bank.example@other.example/', 'no link'].map(siteOf)).toEqual([
    'rail.example',
    'other.example',
    '',
  ]);
});
