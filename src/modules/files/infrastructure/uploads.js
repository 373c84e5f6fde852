import { codeOf } from '#rules/failure';
import { keyedState } from '@/shared/lib/keyedState';
import { refresh } from '@/shared/lib/queryClient';
import { sendFile } from '../application/sendFile';
import { createFile, findFile, reportUpload, startAnalysis, uploadPart } from './fileRepository';

/** `{content, running, error}` for each file that has been sent since the app was opened. */
export const uploads = keyedState();

/** Sends what is missing of a file and has it analysed. It goes on whichever screen is open, and never throws. */
export async function startUpload(member, fileId, content = uploads.read(fileId)?.content) {
  if (uploads.read(fileId)?.running) return;
  uploads.write(fileId, { content, running: true });
  try {
    await sendFile(content, {
      report: () => reportUpload(fileId),
      putPart: (part, bytes) => uploadPart(member, fileId, part, bytes),
      analyse: () => startAnalysis(fileId),
    });
    await refresh('files', 'library');
    // Only a file on the device, which the player can open, is worth holding on to.
    uploads.write(fileId, { content: content?.uri && content });
  } catch (error) {
    uploads.write(fileId, { content, error: codeOf(error) });
    // If this cannot be reported now, `currentFile` does it later.
    await reportUpload(fileId, codeOf(error)).catch(() => {});
    await refresh('files', 'library');
  }
}

/** Creates a file's row, and returns its id while its `content`, which a link does not have, is still being sent. */
export async function beginFile(member, fields, content) {
  await createFile(fields);
  startUpload(member, fields.id, content);
  refresh('files', 'library');
  return fields.id;
}

/**
 * A file as it stands. An upload that is not running here was cut off, and is marked as failed;
 * should another device be sending it, that one's next part marks it as running again.
 */
export async function currentFile(fileId) {
  const file = await findFile(fileId);
  const upload = uploads.read(fileId) ?? { error: 'upload_stopped' };
  if (file?.status !== 'uploading' || !upload.error) return file;
  await reportUpload(fileId, upload.error);
  refresh('library');
  return findFile(fileId);
}
