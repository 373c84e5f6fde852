import { useState } from 'react';
import { EXPORT_TYPES } from '#rules/deck';
import { useDownloads, useKeptFiles } from '@/shared/hooks/useDownloads';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/hooks/useOnline';
import { downloadsOf } from '@/shared/lib/downloads';
import { exportUrl } from '../../infrastructure/deckRepository';

/** Saving and sharing a deck. A file made from the deck as it stands is used again, offline too. */
export function useExport(deck) {
  const [format, setFormat] = useState('pptx');
  const { saving, sharing } = useDownloads();
  const { forget } = downloadsOf(useMember()?.id);
  const online = useOnline();
  const type = EXPORT_TYPES[format];
  const slot = `${format}-${deck.revision}`;
  const kept = useKeptFiles(deck.id).filter((file) => file.type === type);

  async function locate() {
    const url = await exportUrl(deck.id, format);
    await Promise.all(kept.map((outdated) => forget(deck.id, outdated.slot)));
    return url;
  }

  function clearErrors() {
    saving.reset();
    sharing.reset();
  }

  const onDownload = (action) => ({
    ...action,
    run() {
      clearErrors();
      action.run({ workId: deck.id, slot, title: deck.title, extension: format, type, locate });
    },
  });

  return {
    format,
    chooseFormat(chosen) {
      clearErrors();
      setFormat(chosen);
    },
    possible: online || kept.some((file) => file.slot === slot),
    saving: onDownload(saving),
    sharing: onDownload(sharing),
  };
}
