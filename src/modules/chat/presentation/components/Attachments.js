import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FileChip } from '@/modules/files';
import { Card, ErrorNotice, IconButton, Menu, Text } from '@/shared/ui';
import { Picture } from './Picture';

const THUMBNAIL = { width: 44, borderRadius: 8 };

export function AttachButton({ attachments: { pickPhoto, pickFile }, openAtFirst = false }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(openAtFirst);
  return (
    <>
      <IconButton icon="add" label={t('chat.attach')} onPress={() => setChoosing(true)} className="bg-white/10" />
      <Menu
        title={t('chat.attach')}
        visible={choosing}
        onClose={() => setChoosing(false)}
        actions={[
          { icon: 'camera-outline', label: t('common.takePhoto'), onPress: () => pickPhoto('camera') },
          { icon: 'images-outline', label: t('common.choosePhoto'), onPress: () => pickPhoto('photos') },
          { icon: 'document-attach-outline', label: t('chat.attachFile'), onPress: pickFile },
        ]}
      />
    </>
  );
}

/** What will be sent with the next message. */
export function Attached({ composer: { photo, fileId, choose, attachments } }) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorNotice error={attachments.failed?.error} onRetry={attachments.failed?.retry} />
      {photo && (
        <Card className="flex-row items-center gap-3 py-1 pl-1">
          <Picture uri={photo.uri} label={t('chat.photo')} style={THUMBNAIL} />
          <Text variant="small" weight="semibold" className="flex-1">
            {t('chat.photo')}
          </Text>
          <IconButton
            icon="close"
            size={20}
            tone="soft"
            label={t('chat.removePhoto')}
            onPress={() => choose({ photo: null })}
          />
        </Card>
      )}
      {fileId && <FileChip fileId={fileId} onRemove={() => choose({ fileId: null })} />}
    </>
  );
}
