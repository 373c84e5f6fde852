import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody } from '@/shared/ui';
import { Lyrics } from '../components/song/Lyrics';
import { RetriedJob } from '../components/song/RetriedJob';
import { SongAbsent } from '../components/song/SongAbsent';
import { SongCard } from '../components/song/SongCard';
import { SongFiles } from '../components/song/SongFiles';
import { Stems } from '../components/song/Stems';
import { TrackPlayer } from '../components/song/TrackPlayer';
import { useSong } from '../hooks/useSong';

function Song({ songId }) {
  const { t } = useTranslation();
  const { query, song, fileOf, retrying, stems } = useSong(songId);
  if (!song) return <SongAbsent query={query} gone={song === null} />;
  const ready = song.status === 'ready';
  return (
    <>
      <SongCard song={song}>
        {ready && <TrackPlayer file={fileOf('mp3')} stems={stems.onDevice} seconds={song.seconds} />}
      </SongCard>
      {ready ? (
        <>
          <SongFiles song={song} fileOf={fileOf} />
          <Stems stems={stems} />
        </>
      ) : (
        <RetriedJob job={song} retrying={retrying} label={t(`song.stages.${song.stage ?? 'composing'}`)} />
      )}
      <Lyrics lyrics={song.lyrics} />
    </>
  );
}

export function SongScreen({ route }) {
  const { t } = useTranslation();
  // A notification can turn this screen to another song.
  const { songId } = route.params;
  return (
    <Screen title={t('song.title')}>
      <ScrollBody key={songId}>
        <Song songId={songId} />
      </ScrollBody>
    </Screen>
  );
}
