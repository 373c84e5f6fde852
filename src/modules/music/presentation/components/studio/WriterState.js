import { useTranslation } from 'react-i18next';
import { ErrorNotice, LitCard, Text, Working } from '@/shared/ui';

/** The lines that the AI is writing, or why it could not, for one section or (without `sectionKey`) the song. */
export function WriterState({ writer, sectionKey }) {
  const { t } = useTranslation();
  if (writer.key !== sectionKey) return null;
  if (!writer.busy) return <ErrorNotice error={writer.error} onRetry={() => writer.run(sectionKey)} />;
  return (
    <LitCard working className="gap-2 p-4">
      <Working label={t('studio.writing')} />
      {Boolean(writer.preview) && <Text tone="soft">{writer.preview}</Text>}
    </LitCard>
  );
}
