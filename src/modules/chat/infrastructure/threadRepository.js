import { toCard } from '@/shared/lib/agentCards';
import { streamFunction } from '@/shared/lib/functions';
import { dataOf, supabase } from '@/shared/lib/supabase';
import { previewOf, turnsOf } from '../domain/turns';

export const THREADS_PER_PAGE = 30;

const toThread = (row) => ({
  id: row.id,
  title: row.title,
  updatedAt: row.updated_at,
  preview: previewOf(row.preview ?? ''),
  agent: row.agent && toCard(row.agent),
  agentName: row.agent?.name ?? row.agent_name,
  agentRemoved: Boolean(row.agent_name) && !row.agent,
});

const toMessage = ({ id, turn, role, text, sources, blocks, status, error, image_ids }) => ({
  id,
  turn,
  role,
  text,
  sources,
  blocks,
  status,
  error,
  imageIds: image_ids,
});

export const listThreads = async (skip) => (await dataOf(supabase.rpc('list_threads', { skip }))).map(toThread);

/** A thread, or null if nothing has been said in it yet. */
export async function findThread(thread) {
  const [row] = await dataOf(supabase.rpc('list_threads', { thread }));
  return row ? toThread(row) : null;
}

/** A page of turns, oldest first: the latest ones, or those before a turn's number. */
export async function listTurns(thread, before) {
  return turnsOf((await dataOf(supabase.rpc('thread_messages', { thread, before_turn: before }))).map(toMessage));
}

export const streamAnswer = (request, onEvent) => streamFunction('chat', request, onEvent);
