import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/shared/ui';
import { Player } from './Player';

/** Plays a song's `file`, or one of the `stems` that have been downloaded. */
export function TrackPlayer({ file, stems, seconds }) {
  const { t } = useTranslation();
  const [slot, setSlot] = useState();
  const tracks = [
    { value: file.slot, label: t('song.wholeSong'), file },
    ...stems.map((each) => ({ value: each.file.slot, label: t(`stems.names.${each.stem}`), file: each.file })),
  ];
  const chosen = tracks.find(({ value }) => value === slot) ?? tracks[0];
  return (
    <>
      <Player key={chosen.value} file={chosen.file} seconds={seconds} />
      {stems.length > 0 && (
        <ChipChoice rail label={t('song.track')} options={tracks} value={chosen.value} onChange={setSlot} />
      )}
    </>
  );
}
