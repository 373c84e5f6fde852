import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shortWhen } from '@/shared/lib/dates';
import { Button, Card, Confirm, IconButton, Text } from '@/shared/ui';
import { useDrafts } from '../../hooks/useDrafts';
import { OwnAvatar } from '../OwnAvatar';

function DraftRow({ draft, onResume, onDiscard }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const name = draft.fields.name.trim() || t('builder.unnamed');
  return (
    <Card role="group" aria-label={t('drafts.of', { name })} className="flex-row items-center py-2 pl-3 pr-1">
      <OwnAvatar fields={draft.fields} picture={draft.picture} size={32} />
      <View className="flex-1 pl-3">
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone="amber">
          {t(draft.base ? 'drafts.edits' : 'drafts.draft', { when: shortWhen(draft.updatedAt) })}
        </Text>
      </View>
      <Button small kind="link" label={t('drafts.resume')} onPress={() => onResume(draft)} />
      <IconButton
        icon="trash-outline"
        size={20}
        tone="soft"
        label={t('drafts.discard')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={t('drafts.discardTitle')}
          text={t(draft.base ? 'drafts.discardEdits' : 'drafts.discardDraft')}
          label={t('drafts.discard')}
          onConfirm={() => onDiscard(draft)}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}

function Drafts({ most }) {
  const { drafts, resume, discard } = useDrafts();
  return drafts
    .slice(0, most)
    .map((draft) => <DraftRow key={draft.id} draft={draft} onResume={resume} onDiscard={discard} />);
}

/** The latest drafts. Under the builder it is left out, where it would re-render with every keystroke. */
export function DraftList({ most }) {
  return useIsFocused() && <Drafts most={most} />;
}
