import { t } from 'i18next';
import { isRecording } from '#rules/files';
import { siteOf } from '#rules/links';
import { clockTime } from '#rules/time';

export const KIND_ICONS = {
  document: 'document-text-outline',
  audio: 'mic-outline',
  video: 'videocam-outline',
  link: 'link-outline',
};

/** What is being done to a file. A link has nothing to upload. */
export const stageLabel = ({ kind, stage, progress }) =>
  t(`files.stages.${kind === 'link' && stage === 'uploading' ? 'opening' : stage}`, {
    percent: Math.round(progress * 100),
  });

/** What an analysed file is, and how long. */
export const factsOf = (file) =>
  [
    file.url ? siteOf(file.url) : file.format.toUpperCase(),
    isRecording(file) ? clockTime(file.durationSec * 1000) : t('files.characters', { count: file.charCount }),
  ].join(' · ');
