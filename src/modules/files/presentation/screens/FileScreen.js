import { useTranslation } from 'react-i18next';
import { isRecording } from '#rules/files';
import { openPage } from '@/shared/lib/links';
import { ROUTES } from '@/shared/lib/routes';
import { Button, Footer, IconButton, Screen } from '@/shared/ui';
import { DocumentResult } from '../components/result/DocumentResult';
import { RecordingResult } from '../components/result/RecordingResult';
import { Unfinished } from '../components/result/Unfinished';
import { useFile } from '../hooks/useFile';

export function FileScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { fileId, tab } = route.params;
  const query = useFile(fileId);
  const { name = t('files.title'), url, status, kind } = query.data ?? {};
  const Result = isRecording({ kind }) ? RecordingResult : DocumentResult;
  const actions = url && <IconButton icon="open-outline" label={t('files.openLink')} onPress={() => openPage(url)} />;

  return (
    <Screen title={name} actions={actions}>
      {status === 'ready' ? (
        <>
          <Result key={fileId} file={query.data} firstTab={tab} />
          <Footer>
            <Button
              icon="chatbubble"
              label={t('files.ask')}
              onPress={() => navigation.navigate(ROUTES.thread, { fileId })}
            />
          </Footer>
        </>
      ) : (
        <Unfinished query={query} />
      )}
    </Screen>
  );
}
