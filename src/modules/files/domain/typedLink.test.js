import fc from 'fast-check';
import { linkAddress } from '#rules/files';
import { problemWith } from '#rules/text';
import { typedLink } from './typedLink';

test('a link is the same with or without https:// and spaces around it', () => {
  fc.assert(
    fc.property(fc.webUrl({ validSchemes: ['https'], withQueryParameters: true }), (url) => {
      expect([typedLink(` ${url}\n`), typedLink(url.replace('https://', ''))]).toEqual([url, url]);
    }),
  );
});

test.each([
  ['', 'required'],
  ['ferry report', 'link'],
  ['report', 'link'],
  ['javascript:void(0)', 'link'],
  [`example.com/${'a'.repeat(4000)}`, 'too_long'],
  ['http://example.com:8080/报告', undefined],
])('case %# has the right problem', (typed, problem) =>
  expect(problemWith(linkAddress, typedLink(typed))).toBe(problem),
);
