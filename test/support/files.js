import { FILES_BUCKET, PART_BYTES, PART_TYPE } from '../../supabase/functions/_shared/rules/files.js';
import { call } from './functions.js';
import { afterJob, dataOf, newId } from './stack.js';

const KINDS = { mp3: 'audio', wav: 'audio', m4a: 'audio', mp4: 'video', mov: 'video' };

/** A member's file row, with nothing uploaded yet. */
export const addFileRow = (member, fields) =>
  dataOf(
    member.client
      .from('file_assets')
      .insert({ id: newId(), kind: 'document', format: 'txt', name: 'notes.txt', size: 1, ...fields })
      .select()
      .single(),
  );

export const uploadPart = (member, key, bytes) =>
  dataOf(member.client.storage.from(FILES_BUCKET).upload(key, bytes, { contentType: PART_TYPE }));

/** Uploads a string or bytes in parts, as the app does, and returns the file's row. */
export async function uploadFile(member, content, name = 'notes.txt') {
  const bytes = Buffer.isBuffer(content) ? content : Buffer.from(content);
  const format = name.split('.').pop();
  const file = await addFileRow(member, { kind: KINDS[format] ?? 'document', format, name, size: bytes.length });
  for (let part = 0; part < file.parts; part += 1) {
    await uploadPart(member, `${file.storage_key}/${part}`, bytes.subarray(part * PART_BYTES, (part + 1) * PART_BYTES));
  }
  return file;
}

/** Starts or retries a file's analysis, and returns its row once that is ready or has failed. */
export async function analyse(member, file) {
  const { code } = await call(member.client, 'analysis', { fileId: file.id });
  if (code) throw new Error(code);
  return afterJob('file_assets', file.id);
}

/** Gives a member an analysed file, and returns its row. The model is asked, so script its next replies afterwards. */
export const addFile = async (member, content, name) => analyse(member, await uploadFile(member, content, name));

export const addLink = async (member, url) =>
  analyse(member, await addFileRow(member, { kind: 'link', format: 'html', name: url, url, size: 0 }));

export const passagesOf = (member, file) =>
  dataOf(member.client.from('file_passages').select('text, subtitles').eq('file_id', file.id).order('n'));

export const originalOf = async (member, file) => (await passagesOf(member, file)).map(({ text }) => text).join('');

/** What the model answers when it is asked for a file's analysis. */
export const ANALYSIS = {
  intro: 'A report on the harbour ferry in 2026. More people rode it, and it cost less to run.',
  keyPoints: ['Journeys rose by 12% to 1.4 million.', 'The two electric boats cut fuel costs by a third.'],
  mindmap: {
    label: 'Harbour ferry',
    children: [
      { label: 'Passengers', children: [{ label: 'Up 12%', children: [] }] },
      { label: 'Costs', children: [{ label: 'Electric boats', children: [] }] },
    ],
  },
};

/** Clicks the `opener` locator and returns the Playwright FileChooser that it opens. */
export async function openFileChooser(opener) {
  const [fileChooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  return fileChooser;
}

/** Clicks `opener` and selects `file`: `{name, mimeType, buffer}`, or a path, which avoids copying a large buffer. */
export async function selectFile(opener, file) {
  const fileChooser = await openFileChooser(opener);
  await fileChooser.setFiles(file);
}

/** Clicks `opener` and selects an in-memory file with a deliberately incorrect MIME type. */
export const chooseFile = (opener, name, content) =>
  selectFile(opener, { name, mimeType: 'image/png', buffer: Buffer.from(content) });
