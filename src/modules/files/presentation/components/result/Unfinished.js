import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '@/shared/lib/routes';
import { Button, EmptyState, ErrorNotice, JobStatus, QueryState, ScrollBody } from '@/shared/ui';
import { stageLabel } from '../../labels';
import { FileFailure } from '../FileFailure';

function Standing({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const file = query.data;
  const another = { label: t('files.another'), onPress: () => navigation.popTo(ROUTES.newFile) };

  if (file === null || query.error?.code === 'not_found') {
    return (
      <EmptyState icon="document-outline" title={t('files.goneTitle')} text={t('files.goneText')} action={another} />
    );
  }
  if (!file) return <QueryState query={query} />;
  return file.status === 'failed' ? (
    <>
      <FileFailure file={file} />
      <Button kind="quiet" {...another} />
    </>
  ) : (
    <>
      <JobStatus
        job={file}
        label={stageLabel(file)}
        note={file.stage === 'uploading' && !file.url ? t('files.keepOpen') : undefined}
      />
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    </>
  );
}

/** Stands in for the result of a file that is loading, being worked on, has failed or is gone. */
export function Unfinished({ query }) {
  return (
    <ScrollBody>
      <Standing query={query} />
    </ScrollBody>
  );
}
