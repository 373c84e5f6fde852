import { useTranslation } from 'react-i18next';
import { DECK_LIMITS, OCCASIONS } from '#rules/deck';
import { FileChip, useFile } from '@/modules/files';
import { useOnline } from '@/shared/hooks/useOnline';
import { ChipChoice, ErrorNotice, Field, Input, JobStatus, Problem, ScrollBody, Section } from '@/shared/ui';
import { StepFooter } from '../Steps';

function OptionFields({ brief, problems, change }) {
  const { t } = useTranslation();
  return (
    <>
      <Section label={t('slides.pagesRange', DECK_LIMITS.pages)}>
        <Input
          label={t('slides.pages')}
          inputMode="numeric"
          selectTextOnFocus
          value={brief.pages}
          onChangeText={(pages) => change({ pages })}
          invalid={Boolean(problems.pages)}
        />
        <Problem problem={problems.pages} limits={DECK_LIMITS.pages} />
      </Section>
      <Field
        label={t('slides.audience')}
        placeholder={t('slides.audienceExample')}
        value={brief.audience}
        onChangeText={(audience) => change({ audience })}
        limits={DECK_LIMITS.audience}
        problem={problems.audience}
      />
      <Section label={t('slides.occasion')}>
        <ChipChoice
          label={t('slides.occasion')}
          options={OCCASIONS.map((value) => ({ value, label: t(`slides.occasions.${value}`) }))}
          value={brief.occasion}
          onChange={(occasion) => change({ occasion })}
        />
      </Section>
    </>
  );
}

export function OptionsStep({ brief, problems, change, goTo, writing }) {
  const { t } = useTranslation();
  const online = useOnline();
  const file = useFile(brief.fileId);
  const awaitsFile = Boolean(brief.fileId) && file.data?.status !== 'ready';
  const blocked = !online || awaitsFile || Object.values(problems).some(Boolean);
  const toTopic = () => goTo('topic');

  if (writing.busy) {
    return (
      <ScrollBody>
        <JobStatus job={writing} label={t('slides.writing')} />
      </ScrollBody>
    );
  }
  return (
    <>
      <ScrollBody>
        {brief.fileId && <FileChip fileId={brief.fileId} />}
        <OptionFields brief={brief} problems={problems} change={change} />
      </ScrollBody>
      <StepFooter
        label={t('slides.write')}
        icon="sparkles"
        disabled={blocked}
        onPress={writing.run}
        onPrevious={toTopic}
      >
        <ErrorNotice error={writing.error} onRetry={!blocked && writing.run} />
      </StepFooter>
    </>
  );
}
