import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ErrorNotice, Icon, IconButton, Spinner, Text } from '@/shared/ui';
import { isRunning } from '../../domain/status';
import { useFile } from '../hooks/useFile';
import { factsOf, KIND_ICONS, stageLabel } from '../labels';
import { FileFailure } from './FileFailure';

/** A file that is attached to something: its name, how far it is, and its failure with Retry. */
export function FileChip({ fileId, onRemove }) {
  const { t } = useTranslation();
  const { data: file, error, isLoading, refetch } = useFile(fileId);
  const running = Boolean(file) && isRunning(file);
  const note = running ? stageLabel(file) : file?.status === 'ready' && factsOf(file);

  return (
    <View className="gap-2">
      <Card className={`min-h-12 flex-row items-center gap-3 pl-3 ${onRemove ? '' : 'pr-3'}`}>
        {running || isLoading ? (
          <Spinner tone="lilac" />
        ) : (
          <Icon name={KIND_ICONS[file?.kind ?? 'document']} tone="cyan" />
        )}
        <View className="flex-1 py-1.5">
          <Text variant="small" weight="semibold" numberOfLines={1}>
            {file?.name ?? t(file === null ? 'files.goneTitle' : 'files.file')}
          </Text>
          {note && (
            <Text variant="caption" tone={running ? 'lilac' : 'faint'}>
              {note}
            </Text>
          )}
        </View>
        {onRemove && <IconButton icon="close" size={20} tone="soft" label={t('files.remove')} onPress={onRemove} />}
      </Card>
      {file?.status === 'failed' ? <FileFailure file={file} /> : <ErrorNotice error={error} onRetry={refetch} />}
    </View>
  );
}
