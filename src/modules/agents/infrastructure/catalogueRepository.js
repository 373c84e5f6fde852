import { Failure } from '#rules/failure';
import { countChars, storable } from '#rules/text';
import { toCard } from '@/shared/lib/agentCards';
import { dataOf, supabase } from '@/shared/lib/supabase';

export const CARDS_PER_PAGE = 20;
const QUERY_MAX = 200;

/** A page of public cards: the first, or the one that follows the card `last`. */
export async function searchCatalogue({ query, category }, last) {
  if (countChars(query) > QUERY_MAX) throw new Failure('search_too_long');
  const after = last && { id: last.id, name: last.name, use_count: last.useCount };
  return (await dataOf(supabase.rpc('search_agents', { query: storable(query), category, after }))).map(toCard);
}

export const reportAgent = ({ id, token }, reason) =>
  dataOf(supabase.rpc('report_agent', { agent: id, reason, token }));
