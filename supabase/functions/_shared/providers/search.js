import { Failure } from '../rules/failure.js';
import { siteOf, webAddress } from '../rules/links.js';
import { firstChars, oneLine, storable } from '../rules/text.js';
import { callService } from './call.js';

export const QUERY_CHARS = 400;

/** SearXNG reads a word that starts with `!`, `:` or `<` as a command. */
export const plainQuery = (query) => oneLine(query.replace(/[\x1c-\x1f\x85]/g, ' ').replace(/(^|\s)[!:<]+/g, '$1'));

const tidy = (value, most) => firstChars(oneLine(storable(String(value ?? ''))), most);

/** SearXNG's results that have a web address. No hits is an empty list; no working engine is a failure. */
export async function searchResults(query, { categories = 'general', signal } = {}) {
  const q = plainQuery(query);
  if (!q) return [];
  const parameters = new URLSearchParams({ q, format: 'json', categories, language: 'auto', safesearch: '1' });
  const reply = await callService('search', `/search?${parameters}`, { signal });
  if (!Array.isArray(reply?.results)) throw new Failure('unavailable', 'the search server sent no result list');
  if (reply.results.length === 0 && reply.unresponsive_engines?.length > 0) {
    throw new Failure('unavailable', `search engines failed: ${JSON.stringify(reply.unresponsive_engines)}`);
  }
  return reply.results.filter((result) => webAddress(result?.url));
}

/** A result as the spec's Source. */
export const toSource = ({ title, url, content }) => ({
  title: tidy(title, 200) || siteOf(url),
  url: webAddress(url).href,
  snippet: tidy(content, 500),
});
