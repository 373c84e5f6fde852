import { call } from '../support/functions.js';
import { guest, newMember } from '../support/stack.js';
import { DOWN, standIn } from '../support/standIn.js';

const hit = (name, more) => ({ url: `https://papers.example/${name}`, title: name, content: 'About ferries', ...more });

let ann;
beforeAll(async () => {
  ann = await newMember();
});

const search = (query = 'ferries') => call(ann.client, 'documents', { query });

test('papers and PDFs are listed in turn, each once, with a paper’s PDF in place of its page', async () => {
  await standIn.script(
    'search',
    { when: 'science', results: [hit('a', { pdf_url: 'https://papers.example/a/full' }), hit('b', { pdf_url: '' })] },
    { when: 'filetype:pdf', results: [hit('C.PDF'), hit('a/full'), { url: 'magnet:?xt=1', title: 'Torrent' }] },
  );
  const { documents } = (await search('!!ferries')).result;
  expect(documents.map(({ title, url, pdf }) => [title, url, pdf])).toEqual([
    ['a', 'https://papers.example/a/full', true],
    ['C.PDF', 'https://papers.example/C.PDF', true],
    ['b', 'https://papers.example/b', false],
  ]);
  const queries = (await standIn.requests('search')).map(({ url }) => new URL(url).searchParams.get('q'));
  expect(queries.sort()).toEqual(['ferries', 'ferries filetype:pdf']);
});

test('one failed search is passed over only if the other found something', async () => {
  await standIn.script('search', DOWN, { results: [hit('a')] });
  expect((await search()).result.documents).toHaveLength(1);
  await standIn.script('search', { raw: { body: '<html>' } }, { results: [] });
  expect((await search()).code).toBe('unavailable');
  await standIn.script('search', { results: [], always: true });
  expect((await search()).result.documents).toEqual([]);
});

test('a guest, a blank query and one that is too long are refused without a search', async () => {
  const replies = [await call(guest, 'documents', { query: 'a' }), await search(' '), await search('a'.repeat(201))];
  expect(replies.map(({ code }) => code)).toEqual(['unauthenticated', 'invalid', 'invalid']);
  expect(await standIn.requests('search')).toEqual([]);
});
