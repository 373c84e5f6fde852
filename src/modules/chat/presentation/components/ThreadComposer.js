import { useTranslation } from 'react-i18next';
import { SEARCH_MODES } from '#rules/chat';
import { ChipChoice, Composer, ErrorNotice, Footer, Notice } from '@/shared/ui';
import { starterNamed } from '../../domain/starters';
import { AttachButton, Attached } from './Attachments';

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
          <ChipChoice
            rail
            label={t('chat.search')}
            options={SEARCH_MODES.map((value) => ({ value, label: t(`chat.modes.${value}.label`) }))}
            value={searchMode}
            onChange={(value) => composer.choose({ searchMode: value })}
          />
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
