import { useTranslation } from 'react-i18next';
import { Button, Screen, ScrollBody } from '@/shared/ui';
import { Lyrics } from '../components/song/Lyrics';
import { Player } from '../components/song/Player';
import { SongAbsent } from '../components/song/SongAbsent';
import { SongCard } from '../components/song/SongCard';
import { useSharedSong } from '../hooks/useSharedSong';

export function SharedSongScreen({ route }) {
  const { t } = useTranslation();
  const { query, song, file, signIn } = useSharedSong(route.params.token);
  return (
    <Screen title={t('song.sharedTitle')}>
      <ScrollBody>
        {song ? (
          <>
            <SongCard song={song}>
              {file ? (
                <Player key={file.slot} file={file} seconds={song.seconds} />
              ) : (
                <Button icon="play" label={t('song.signInToListen')} onPress={signIn} />
              )}
            </SongCard>
            <Lyrics lyrics={song.lyrics} />
          </>
        ) : (
          <SongAbsent query={query} gone={song === null} />
        )}
      </ScrollBody>
    </Screen>
  );
}
