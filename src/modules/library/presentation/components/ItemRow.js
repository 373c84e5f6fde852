import { useTranslation } from 'react-i18next';
import { oneLine } from '#rules/text';
import { errorText } from '@/shared/errors/errorText';
import { useKeptFiles } from '@/shared/hooks/useDownloads';
import { shortWhen } from '@/shared/lib/dates';
import { IconButton, IconTile, ListRow, Span } from '@/shared/ui';
import { isRunning, KINDS } from '../../domain/kinds';

function Status({ item }) {
  const { t } = useTranslation();
  if (item.status === 'failed')
    return <Span tone="blush">{t('library.failed', { reason: errorText(item.error ?? 'unknown') })}</Span>;
  if (!isRunning(item)) return <Span tone="amber">{t('library.unfinished')}</Span>;
  return (
    <Span tone="lilac">
      {t(item.status === 'uploading' ? 'library.uploading' : 'library.working', {
        percent: Math.round(item.progress * 100),
      })}
    </Span>
  );
}

export function ItemRow({ item, onOpen, onDelete }) {
  const { t } = useTranslation();
  const { icon, accent } = KINDS[item.kind];
  const isKept = useKeptFiles(item.id).length > 0;
  const title = oneLine(item.title) || t('library.untitled');
  return (
    <ListRow
      start={<IconTile name={icon} accent={accent} />}
      title={title}
      text={item.status !== 'ready' && <Status item={item} />}
      note={[t(`library.kinds.${item.kind}.one`), shortWhen(item.createdAt), isKept && t('library.downloaded')]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => onOpen(item)}
      end={
        <IconButton
          icon="trash-outline"
          size={20}
          tone="faint"
          label={t('library.delete', { title })}
          onPress={() => onDelete({ ...item, title })}
        />
      }
    />
  );
}
