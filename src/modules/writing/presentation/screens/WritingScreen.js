import { useTranslation } from 'react-i18next';
import { WRITING_LIMITS } from '#rules/writing';
import { copyText, shareText } from '@/shared/lib/shareText';
import { ErrorNotice, Footer, IconButton, Problem, Screen } from '@/shared/ui';
import { ActionChips } from '../components/ActionChips';
import { TextEditor } from '../components/TextEditor';
import { Unwritten } from '../components/Unwritten';
import { VersionBar } from '../components/VersionBar';
import { useWriting } from '../hooks/useWriting';

function CopyAndShare({ text, disabled }) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton icon="copy-outline" label={t('common.copy')} disabled={disabled} onPress={() => copyText(text)} />
      <IconButton icon="share-outline" label={t('common.share')} disabled={disabled} onPress={() => shareText(text)} />
    </>
  );
}

export function WritingScreen({ route }) {
  const { t } = useTranslation();
  const { writing, working, text, choice, error, retry, ...editor } = useWriting(route.params.writingId);
  const title = writing?.title ?? t('writing.title');

  if (!writing && !working) {
    return (
      <Screen title={title}>
        <Unwritten query={editor.query} error={error} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <Screen title={title} actions={<CopyAndShare text={text} disabled={Boolean(working) || !text} />}>
      <VersionBar writing={writing} working={working} saveState={editor.saveState} choice={choice} />
      <TextEditor text={text} working={working} locked={choice.reverting.busy} onType={editor.type} />
      <Footer>
        <Problem problem={editor.problem} limits={WRITING_LIMITS} />
        <ErrorNotice error={error} onRetry={retry} />
        <ActionChips disabled={!editor.canAct} onAct={editor.act} />
      </Footer>
    </Screen>
  );
}
