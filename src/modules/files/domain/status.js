// The fault is in the file itself, so only another file can help.
const LASTING = [
  'document_too_large',
  'document_too_long',
  'file_corrupt',
  'file_empty',
  'file_locked',
  'file_scanned',
  'link_refused',
  'no_sound',
  'no_speech',
  'page_too_large',
  'recording_too_long',
  'refused',
  'sound_unsupported',
  'word_too_complex',
];

export const isRunning = ({ status }) => status === 'uploading' || status === 'processing';

export const canRetry = ({ status, error }) => status === 'failed' && !LASTING.includes(error);

/** A file's row, with what this device knows sooner: that it is trying again, or that its attempt has failed. */
export function withUpload(file, { running, error } = {}) {
  if (file.status !== 'uploading' && file.status !== 'failed') return file;
  if (running) return { ...file, status: file.stage === 'uploading' ? 'uploading' : 'processing', error: null };
  return error ? { ...file, status: 'failed', error } : file;
}
