import { objectKey } from '#rules/storage';
import { toCard } from '@/shared/lib/agentCards';
import { streamFunction } from '@/shared/lib/functions';
import { tidyStorage, uploadPicture } from '@/shared/lib/storage';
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
  fileId: row.file_id,
  fileName: row.file_name,
});

const toMessage = ({ id, turn, role, text, sources, blocks, status, error, image_ids, search_mode }) => ({
  id,
  turn,
  role,
  text,
  sources,
  blocks,
  status,
  error,
  imageIds: image_ids,
  searchMode: search_mode,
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

/** Asks a `question` of `{id, text, searchMode, photo?}`. The server drops a photo that no message names, so each try uploads it. */
export async function streamAnswer(member, { question, ...request }, onEvent, signal) {
  const { id: messageId, text, searchMode, photo } = question;
  if (photo) await uploadPicture('pictures', objectKey(member, photo.id), photo.uri);
  return streamFunction('chat', { ...request, messageId, text, searchMode, photoId: photo?.id }, onEvent, signal);
}

export const stopAnswer = (answer) => dataOf(supabase.rpc('stop_answer', { answer }));

export const renameThread = (id, title) =>
  dataOf(supabase.from('threads').update({ title }).eq('id', id).select('id').single());

async function deleteFrom(table, id) {
  await dataOf(supabase.from(table).delete().eq('id', id));
  tidyStorage();
}

export const deleteThread = (id) => deleteFrom('threads', id);
export const deleteMessage = (id) => deleteFrom('messages', id);
