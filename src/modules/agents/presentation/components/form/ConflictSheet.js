import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accents } from '@/shared/theme';
import { Button, Icon, Section, Sheet, Text, Touch } from '@/shared/ui';
import { useDraftPart } from '../../hooks/useDraft';
import { valueText } from '../../labels';
import { OwnAvatar } from '../OwnAvatar';

function Version({ side, field, fields, chosen, onChoose }) {
  const { t } = useTranslation();
  const picture = useDraftPart((draft) => draft.picture);
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      className={`gap-1 rounded-xl border p-3 ${chosen ? accents.cyan.chosen : accents.plain.rest}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={18} tone={chosen ? 'cyan' : 'soft'} />
        <Text variant="small" weight="semibold" tone={chosen ? 'cyan' : 'soft'}>
          {t(`conflict.${side}`)}
        </Text>
      </View>
      {field === 'avatarId' ? (
        <OwnAvatar fields={fields} picture={picture} />
      ) : (
        <Text variant="small">{valueText(field, fields[field]) || t('conflict.blank')}</Text>
      )}
    </Touch>
  );
}

/** Asks which version to keep of each field that this device and another both changed. */
export function ConflictSheet({ theirs, conflicts, onSettle, onClose }) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState({});
  const sides = Object.entries({ mine: useDraftPart((draft) => draft.fields), theirs });
  return (
    <Sheet title={t('conflict.title')} onClose={onClose}>
      <Text tone="soft">{t('conflict.text')}</Text>
      {conflicts.map((field) => (
        <Section key={field} label={t(`fields.${field}`)}>
          <View role="radiogroup" aria-label={t(`fields.${field}`)} className="gap-2">
            {sides.map(([side, fields]) => (
              <Version
                key={side}
                side={side}
                field={field}
                fields={fields}
                chosen={choices[field] === side}
                onChoose={() => setChoices({ ...choices, [field]: side })}
              />
            ))}
          </View>
        </Section>
      ))}
      <Button
        label={t('conflict.save')}
        disabled={conflicts.some((field) => !choices[field])}
        onPress={() => onSettle(choices)}
      />
    </Sheet>
  );
}
