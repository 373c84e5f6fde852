import * as z from 'zod';
import { guardedFetch } from '../fetchGuard.js';
import { readPageArticle } from '../pageText.js';
import { numbered, quoted } from '../prompting.js';
import { generateImage } from '../providers/images.js';
import { screenRequest } from '../providers/model.js';
import { QUERY_CHARS, searchResults, toSource } from '../providers/search.js';
import { chartData, mindMapTree } from '../rules/blocks.js';
import { Failure } from '../rules/failure.js';
import { firstChars } from '../rules/text.js';
import { knownLink } from './knownLinks.js';

const SOURCES_PER_SEARCH = 6;
const PAGE_CHARS = 8000;
const SHOWN = 'The person can now see it. Do not repeat it or link to it.';

/**
 * What each built-in ability offers the model. `run(input, turn)` returns the text that the model reads back;
 * `turn` has `messages`, `sources`, `cite(source)`, `emit`, `showPicture(image)` and `signal`.
 */
export const TOOLS = [
  {
    ability: 'web_search',
    name: 'web_search',
    description: 'Search the web for current or factual information.',
    input: z.object({ query: z.string().min(1).max(QUERY_CHARS) }),
    async run({ query }, { cite, signal }) {
      const found = (await searchResults(query, { signal })).slice(0, SOURCES_PER_SEARCH).map(toSource);
      if (found.length === 0) throw new Failure('no_sources');
      return quoted(found.map((source) => numbered(cite(source), source, source.snippet)).join('\n\n'));
    },
  },
  {
    ability: 'read_links',
    name: 'read_link',
    description: 'Read a web page whose address the person gave or a search returned. No other address can be opened.',
    input: z.object({ url: z.string().max(4000) }),
    async run(input, { messages, sources, cite }) {
      const url = knownLink(input.url, messages, sources);
      if (!url) throw new Failure('link_not_given');
      const { title, text } = await readPageArticle(await guardedFetch(url));
      const excerpt = firstChars(text, PAGE_CHARS);
      const page = quoted(`[${cite(toSource({ title, url, content: excerpt }))}] ${title}\n${excerpt}`);
      return excerpt === text ? page : `${page}\nThis is only the start of the page. Say so if it matters.`;
    },
  },
  {
    ability: 'draw',
    name: 'draw',
    description: 'Draw one picture and show it to the person. Describe it in English, in detail.',
    input: z.object({ prompt: z.string().min(1).max(2000), ratio: z.enum(['1:1', '3:4', '16:9']).optional() }),
    async run({ prompt, ratio }, { showPicture, signal }) {
      await screenRequest('a picture', prompt, signal);
      await showPicture(await generateImage({ prompt, ratio, signal }));
      return SHOWN;
    },
  },
  {
    ability: 'diagrams',
    name: 'show_chart',
    description: 'Show a bar or line chart. Use only figures from the person or from sources, never invented ones.',
    input: chartData,
    run(chart, { emit }) {
      emit('block', { type: 'chart', ...chart });
      return SHOWN;
    },
  },
  {
    ability: 'diagrams',
    name: 'show_mind_map',
    description: 'Show a mind map: a topic with short branches, up to three levels deep.',
    input: mindMapTree,
    run(root, { emit }) {
      emit('block', { type: 'mindmap', root });
      return SHOWN;
    },
  },
];
