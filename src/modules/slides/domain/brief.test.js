import fc from 'fast-check';
import { briefProblems, EMPTY_BRIEF, pagesNamedIn, requestChange } from './brief';

test.each([
  ['product launch, 8 pages', 8],
  ['A 12-slide pitch for 2027', 12],
  ['launch 2027,9 pages', 9],
  ['Sixteen slides on tides', 16],
  ['twenty five pages', 25],
  ['做一个１０页的汇报', 10],
  ['二十五张幻灯片', 25],
  ['十二页，引用第 9 页', 12],
  ['8 slides from this 80-page report', 8],
  ['40 pages', 40],
  ['our 1,012 page manual', 1012],
  ['with one slide on pricing', undefined],
  ['8 pagers and 7 landslides', undefined],
])('“%s” names %s pages', (request, pages) => {
  expect(pagesNamedIn(request)).toBe(pages);
});

test('a count is found wherever it stands', () => {
  fc.assert(
    fc.property(fc.lorem(), fc.integer({ min: 5, max: 30 }), fc.lorem(), (before, pages, after) => {
      expect(pagesNamedIn(`${before} (${pages} pages) ${after}`)).toBe(pages);
    }),
  );
});

test('a count set by hand stays until the request names another', () => {
  const brief = { request: 'launch, 8 pages', pages: '11' };
  expect(requestChange(brief, 'big launch, 8 pages').pages).toBeUndefined();
  expect(requestChange(brief, 'launch, 9 pages').pages).toBe('9');
});

test('pages are a whole number from 5 to 30', () => {
  const problem = (pages) => briefProblems({ ...EMPTY_BRIEF, pages }).pages;
  fc.assert(
    fc.property(fc.integer({ min: -5, max: 40 }), (pages) => {
      expect(problem(String(pages))).toBe(pages >= 5 && pages <= 30 ? undefined : 'page_count');
    }),
  );
  expect(['', '7.5', '1e1', '0x10', 'ten'].map(problem)).toEqual(Array(5).fill('page_count'));
});
