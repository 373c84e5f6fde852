import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Screen, ScrollBody } from '@/shared/ui';
import { GenerateBar } from '../components/studio/GenerateBar';
import { LyricsEditor } from '../components/studio/LyricsEditor';
import { SongIdea } from '../components/studio/SongIdea';
import { useStudio } from '../hooks/useStudio';

export function StudioScreen() {
  const { t } = useTranslation();
  const titleRef = useRef(null);
  const { draft, change, titleProblem, notSetUp, writer, generating } = useStudio(() => titleRef.current?.focus());
  return (
    <Screen title={t('studio.title')}>
      <ScrollBody>
        {notSetUp && <ErrorNotice error="not_configured" />}
        <SongIdea draft={draft} change={change} titleRef={titleRef} titleProblem={titleProblem} />
        <LyricsEditor draft={draft} change={change} writer={writer} />
      </ScrollBody>
      <GenerateBar lyrics={draft.lyrics} generating={generating} />
    </Screen>
  );
}
