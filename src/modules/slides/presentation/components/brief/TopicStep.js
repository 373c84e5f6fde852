import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DECK_LIMITS } from '#rules/deck';
import { FileChip, useAddFile } from '@/modules/files';
import { useOnline } from '@/shared/hooks/useOnline';
import { Button, ErrorNotice, Field, ScrollBody, Section } from '@/shared/ui';
import { requestChange } from '../../../domain/brief';
import { StepFooter } from '../Steps';

function DocumentChoice({ fileId, onChange }) {
  const { t } = useTranslation();
  const online = useOnline();
  const adding = useAddFile(onChange, { documentsOnly: true });
  return (
    <Section label={t('slides.document')}>
      {fileId ? (
        <FileChip fileId={fileId} onRemove={() => onChange(undefined)} />
      ) : (
        <Button
          kind="quiet"
          icon="document-attach-outline"
          label={t('slides.upload')}
          busy={adding.busy}
          disabled={!online}
          onPress={adding.run}
        />
      )}
      <ErrorNotice error={adding.error} onRetry={adding.run} />
    </Section>
  );
}

export function TopicStep({ brief, problems, change, goTo }) {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const next = () => (problems.request ? setTried(true) : goTo('options'));
  return (
    <>
      <ScrollBody>
        <Field
          multiline
          label={t('slides.request')}
          placeholder={t('slides.requestExample')}
          value={brief.request}
          onChangeText={(request) => change(requestChange(brief, request))}
          limits={DECK_LIMITS.request}
          problem={tried || brief.request.trim() ? problems.request : undefined}
          className="max-h-72 min-h-36"
        />
        <DocumentChoice fileId={brief.fileId} onChange={(fileId) => change({ fileId })} />
      </ScrollBody>
      <StepFooter label={t('slides.next')} onPress={next} />
    </>
  );
}
