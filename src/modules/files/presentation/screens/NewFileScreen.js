import { useTranslation } from 'react-i18next';
import { LINK_LIMITS } from '#rules/files';
import { Button, ErrorNotice, Input, Problem, Screen, ScrollBody, Section } from '@/shared/ui';
import { UploadCard } from '../components/UploadCard';
import { useNewFile } from '../hooks/useNewFile';

export function NewFileScreen() {
  const { t } = useTranslation();
  const { online, picking, linking, link, setLink, problem, submitLink } = useNewFile();
  return (
    <Screen title={t('files.title')}>
      <ScrollBody>
        <UploadCard picking={picking} disabled={!online} />
        <Section label={t('files.link')}>
          <Input
            icon="link-outline"
            label={t('files.link')}
            placeholder={t('files.linkHint')}
            value={link}
            invalid={Boolean(problem)}
            onChangeText={setLink}
            onSubmitEditing={submitLink}
            inputMode="url"
            enterKeyHint="go"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <Problem problem={problem} limits={LINK_LIMITS} />
        </Section>
        <ErrorNotice error={linking.error} onRetry={linking.retry} />
        <Button
          kind="quiet"
          label={t('files.analyseLink')}
          busy={linking.busy}
          disabled={!online}
          onPress={submitLink}
        />
      </ScrollBody>
    </Screen>
  );
}
