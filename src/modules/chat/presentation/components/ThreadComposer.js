import { useTranslation } from 'react-i18next';
import { Composer, ErrorNotice, Footer, Notice } from '@/shared/ui';
import { starterNamed } from '../../domain/starters';
import { AttachButton, Attached } from './Attachments';
import { SearchModes } from './SearchModes';

export function ThreadComposer({ params, agent, agentRemoved, composer, turns: { stop, stopError } }) {
  const { t } = useTranslation();
  const { searchMode, photo, fileId } = composer;
  const needsPhoto = starterNamed(params.starter)?.needsPhoto;
  const name = agent?.name ?? t('shell.name');
  return (
    <Footer hairline={false}>
      {agentRemoved ? (
        <Notice accent="amber" icon="person-remove-outline" text={t('chat.agentRemovedText')} />
      ) : (
        <>
          <ErrorNotice error={composer.error} onRetry={composer.retry} />
          <ErrorNotice error={stopError} onRetry={stop} />
          <SearchModes value={searchMode} onChange={(value) => composer.choose({ searchMode: value })} />
        </>
      )}
      <Composer
        value={composer.text}
        whenBlank={(photo && t('chat.aboutPhoto')) || (fileId && t('chat.aboutFile')) || ''}
        onChangeText={composer.type}
        onSend={composer.send}
        onStop={stop}
        disabled={composer.disabled}
        autoFocus={!params.threadId && !needsPhoto}
        placeholder={searchMode === 'off' ? t('chat.placeholder', { name }) : t(`chat.modes.${searchMode}.placeholder`)}
        start={<AttachButton attachments={composer.attachments} openAtFirst={needsPhoto && !photo} />}
      >
        <Attached composer={composer} />
      </Composer>
    </Footer>
  );
}
