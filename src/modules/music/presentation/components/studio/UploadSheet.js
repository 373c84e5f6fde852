import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Field, Sheet } from '@/shared/ui';
import { useLyricsUpload } from '../../hooks/useLyricsUpload';

export function UploadSheet({ onLyrics, onClose }) {
  const { t } = useTranslation();
  const { pasted, setPasted, acceptPasted, importing } = useLyricsUpload(onLyrics);
  return (
    <Sheet title={t('studio.upload')} onClose={onClose}>
      <Field
        multiline
        label={t('studio.paste')}
        hint={t('studio.pasteHint')}
        value={pasted}
        onChangeText={setPasted}
        className="max-h-48 min-h-28"
      />
      <Button label={t('studio.usePasted')} disabled={!pasted.trim()} onPress={acceptPasted} />
      <ErrorNotice error={importing.error} />
      <Button
        kind="quiet"
        icon="document-text-outline"
        label={t('studio.importFile')}
        busy={importing.busy}
        onPress={importing.run}
      />
    </Sheet>
  );
}
