import { useTranslation } from 'react-i18next';
import { EXPORT_TYPES } from '#rules/deck';
import { Button, ErrorNotice, Notice, Segmented, Sheet } from '@/shared/ui';
import { useExport } from '../../hooks/useExport';

const CHARACTERS_NAMED = 8;

function ExportError({ action: { error, retry } }) {
  const { t } = useTranslation();
  if (error?.code !== 'unprintable') return <ErrorNotice error={error} onRetry={retry} />;
  const { page, characters } = error.cause;
  const text = t('slides.unprintable', { page, characters: characters.slice(0, CHARACTERS_NAMED).join(' ') });
  return <Notice role="alert" accent="amber" icon="warning-outline" text={text} />;
}

export function ExportSheet({ deck, onClose }) {
  const { t } = useTranslation();
  const { format, chooseFormat, possible, saving, sharing } = useExport(deck);
  const formats = Object.keys(EXPORT_TYPES).map((value) => ({
    value,
    label: t(`slides.formats.${value}`),
    hint: t(`slides.formatHints.${value}`),
  }));
  return (
    <Sheet title={t('slides.export')} onClose={onClose}>
      <Segmented choice label={t('slides.format')} options={formats} value={format} onChange={chooseFormat} />
      {!possible && <Notice accent="amber" icon="cloud-offline-outline" text={t('slides.exportOffline')} />}
      <ExportError action={saving} />
      <ExportError action={sharing} />
      <Button
        icon="download-outline"
        label={t('common.save')}
        busy={saving.busy}
        disabled={!possible || sharing.busy}
        onPress={saving.run}
      />
      <Button
        kind="quiet"
        icon="share-outline"
        label={t('common.share')}
        busy={sharing.busy}
        disabled={!possible || saving.busy}
        onPress={sharing.run}
      />
    </Sheet>
  );
}
