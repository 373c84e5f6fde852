import { t } from 'i18next';

/** What a notification says of a song that is ready or has failed. */
export const noticeOf = ({ id, status, title }) => ({
  title: t(`song.ended.${status}`),
  body: title,
  data: { songId: id },
});
