import * as z from 'zod';
import { spendAllowance } from '../_shared/backend.js';
import { serve } from '../_shared/http.js';
import { searchResults, toSource } from '../_shared/providers/search.js';
import { documentQuery, linkAddress } from '../_shared/rules/files.js';
import { webAddress } from '../_shared/rules/links.js';

const MOST_DOCUMENTS = 30;

function toDocument(result, rank) {
  // A paper's own page often has only its abstract.
  const pdf = webAddress(result.pdf_url);
  const source = toSource({ ...result, url: pdf ?? result.url });
  return { rank, document: { ...source, pdf: Boolean(pdf) || /\.pdf$/i.test(new URL(source.url).pathname) } };
}

serve({ schema: z.object({ query: documentQuery }) }, async ({ member, body: { query } }) => {
  await spendAllowance(member);
  // Not the `files` category, whose engines are mostly torrent sites.
  const searches = await Promise.allSettled([
    searchResults(query, { categories: 'science' }),
    searchResults(`${query} filetype:pdf`),
  ]);
  const found = searches
    .flatMap(({ value = [] }) => value.map(toDocument))
    .sort((a, b) => a.rank - b.rank)
    .map(({ document }) => document)
    .filter(({ url }) => linkAddress.safeParse(url).success);
  const failure = searches.find(({ reason }) => reason)?.reason;
  if (found.length === 0 && failure) throw failure;
  const distinct = [...Map.groupBy(found, ({ url }) => url).values()].map(([first]) => first);
  return { documents: distinct.slice(0, MOST_DOCUMENTS) };
});
