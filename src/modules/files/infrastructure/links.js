import { webAddress } from '#rules/links';
import { callFunction } from '@/shared/lib/functions';
import { newId } from '@/shared/lib/ids';
import { beginFile } from './uploads';

/** Each has the `id` that its analysis would get, so that reading one twice analyses it once. */
export async function searchDocuments(query) {
  const { documents } = await callFunction('documents', { query });
  return documents.map((found) => ({ ...found, id: newId() }));
}

export const addLink = (member, { id, url, title = url.replace(/^https?:\/\/(www\.)?/i, '') }) =>
  beginFile(member, { id, kind: 'link', format: 'html', name: title, url: webAddress(url).href });
