import * as z from 'zod';
import { alternating, numbered, quoted, today } from '../_shared/prompting.js';
import { completeObject } from '../_shared/providers/model.js';
import { QUERY_CHARS, searchResults, toSource } from '../_shared/providers/search.js';
import { Failure } from '../_shared/rules/failure.js';
import { historyChars } from '../_shared/settings.js';
import { readPages } from './pages.js';

/** For each mode, the most queries, sources and pages read, and what the model is asked to plan and to write. */
const MODES = {
  standard: {
    queries: 1,
    sources: 6,
    pages: 0,
    plan: 'one web search query',
    write: 'Give a factual, detailed answer',
  },
  enhanced: {
    queries: 3,
    sources: 8,
    pages: 3,
    plan: 'three web search queries, each from another angle or field',
    write: 'Give a thorough answer that combines what they say and notes where they disagree',
  },
  research: {
    queries: 5,
    sources: 10,
    pages: 4,
    plan: 'three to five sub-questions that together cover the topic, each short enough to search the web for',
    write: 'Write a report with a headed section for each of the searches, and then a conclusion',
  },
};

const searchPlan = z.object({ queries: z.array(z.string().trim().min(1).max(QUERY_CHARS)).min(1) });

async function planQueries({ queries: most, plan }, messages, emit, signal) {
  const [{ text, photo }, ...more] = messages;
  const standsAlone = more.length === 0 && !photo && text.length <= QUERY_CHARS;
  if (most === 1 && standsAlone) return [text];

  emit('activity', { kind: 'planning' });
  const { queries } = await completeObject({
    name: 'searchPlan',
    schema: searchPlan,
    system:
      `Today is ${today()}. Do not answer the last message. Write ${plan}, to find what answers it. Keep its ` +
      'language. Each must be clear without the conversation, so name whatever the message only refers to.',
    messages: alternating(messages),
    signal,
  });
  return [...new Set(queries)].slice(0, most);
}

/** The best results of each query in turn. Nothing found is `no_sources` only if every search did work. */
async function findSources(queries, signal) {
  const searches = await Promise.allSettled(queries.map((query) => searchResults(query, { signal })));
  const ranked = searches
    .flatMap(({ value = [] }) => value.map((result, rank) => ({ rank, source: toSource(result) })))
    .sort((a, b) => a.rank - b.rank);
  if (ranked.length === 0) throw searches.find(({ reason }) => reason)?.reason ?? new Failure('no_sources');
  return [...new Map(ranked.map(({ source }) => [source.url, source])).values()];
}

/** Searches for the last of `messages`. `findings` is the text of each of the `sources`, and `briefing` quotes both. */
export async function searchWeb({ mode, messages, emit, signal }) {
  const depth = MODES[mode];
  const queries = await planQueries(depth, messages, emit, signal);

  emit('activity', { kind: 'web_search', queries });
  const sources = (await findSources(queries, signal)).slice(0, depth.sources);
  emit('sources', { sources });

  const toRead = sources.slice(0, depth.pages).map(({ url }) => url);
  if (toRead.length > 0) emit('activity', { kind: 'reading', queries });
  const pages = await readPages(toRead, historyChars());

  emit('activity', { kind: 'writing' });
  const findings = sources.map(({ snippet }, index) => [snippet, pages[index]].filter(Boolean).join('\n'));
  const material = [
    `Searches: ${queries.join(' | ')}`,
    ...sources.map((source, index) => numbered(index + 1, source, findings[index])),
  ];
  const briefing =
    `${quoted(material.join('\n\n'))}\nThese sources were just found for the question below. ${depth.write}. ` +
    'Cite them by these numbers, not by those of earlier answers, and say what they leave open.';
  return { sources, findings, briefing };
}
