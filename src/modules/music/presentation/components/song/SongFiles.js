import { useTranslation } from 'react-i18next';
import { SONG_FORMATS } from '#rules/song';
import { useOnline } from '@/shared/hooks/useOnline';
import { ActionCard, ActionRow, ErrorNotice, Section } from '@/shared/ui';
import { useSongLink } from '../../hooks/useSongLink';
import { FileRow } from './FileRow';

/** The ways to take a song away: its three files and its link. */
export function SongFiles({ song, fileOf }) {
  const { t } = useTranslation();
  const online = useOnline();
  const link = useSongLink(song.id);
  const setShared = (shared) => ({ disabled: !online || link.busy, onPress: () => link.run(shared) });
  return (
    <Section label={t('song.files')}>
      <ActionCard>
        {Object.keys(SONG_FORMATS).map((format) => (
          <FileRow key={format} name={format.toUpperCase()} hint={t(`song.formats.${format}`)} file={fileOf(format)} />
        ))}
        <ActionRow icon="link-outline" label={t('song.shareLink')} {...setShared(true)} />
        {song.shareToken && <ActionRow danger icon="unlink-outline" label={t('song.endLink')} {...setShared(false)} />}
      </ActionCard>
      <ErrorNotice error={link.error} onRetry={link.retry} />
    </Section>
  );
}
