import { t } from 'i18next';
import { SONG_FORMATS, STEMS } from '#rules/song';
import { downloadsOf } from '@/shared/lib/downloads';
import { refresh } from '@/shared/lib/queryClient';
import { signedUrl } from '@/shared/lib/storage';
import { stems } from './purchaseRepository';
import { openSongLink } from './songRepository';

// Other people's songs are in nobody's Library here, so they share one place, which holds only the latest.
const LINKED = 'linked-song';

const as = (extension) => ({ extension, type: SONG_FORMATS[extension].type });

export const songFile = (song, extension) => ({
  ...as(extension),
  workId: song.id,
  slot: extension,
  title: song.title,
  locate: () => signedUrl('songs', song.keys[extension]),
});

export const stemFile = (purchase, stem) => ({
  ...as('mp3'),
  workId: purchase.songId,
  slot: `${purchase.id}-${stem}`,
  title: `${t(`stems.names.${stem}`)} - ${purchase.title}`,
  // Asking for a stem is one of the ways in which a refund comes to light.
  locate: () => stems.urlOf(purchase.id, stem).finally(() => refresh('purchases')),
});

export const linkedFile = (account, token, title) => ({
  ...as('mp3'),
  workId: LINKED,
  slot: token,
  title,
  async locate() {
    await downloadsOf(account).forget(LINKED);
    return (await openSongLink(token)).audioUrl;
  },
});

/** Removes the app's copies of refunded stems, and passes the purchases on. */
export async function dropRefundedStems(account, purchases) {
  const refunded = purchases.filter(({ status, songId }) => status === 'refunded' && songId);
  const files = refunded.flatMap((purchase) => STEMS.map((stem) => stemFile(purchase, stem)));
  await Promise.allSettled(files.map(({ workId, slot }) => downloadsOf(account).forget(workId, slot)));
  return purchases;
}
