import LinkifyIt from 'linkify-it';
import { webAddress } from '../rules/links.js';

const linkify = new LinkifyIt({ fuzzyEmail: false });

// Chinese and Japanese put no space before an address, nor between it and the punctuation after it.
const UNSPACED_EDGES = /(?<=[\u2e80-\ud7a3])(?=https?:)|[，。、；：！？（）「」『』《》【】]/g;

/** The web addresses in a person's text. One typed without a scheme is taken as https. */
export const linksIn = (text) =>
  (linkify.match(text.replace(UNSPACED_EDGES, ' ')) ?? [])
    .map(({ schema, raw }) => webAddress(schema ? raw : `https://${raw}`)?.href)
    .filter(Boolean);

function identity(address) {
  const url = webAddress(address) ?? webAddress(`https://${address}`);
  return url && url.host + url.pathname.replace(/\/$/, '') + url.search;
}

/**
 * The address, as the member typed it or a search returned it, that the model means. Undefined for any other.
 * The known spelling is the one fetched, so a role cannot carry a word of the conversation out in an address.
 */
export function knownLink(asked, messages, sources) {
  const known = [
    ...messages.flatMap(({ role, text, urls = [] }) => (role === 'user' ? linksIn(text) : urls)),
    ...sources.map(({ url }) => url),
  ];
  return known.find((address) => identity(address) === identity(asked));
}
