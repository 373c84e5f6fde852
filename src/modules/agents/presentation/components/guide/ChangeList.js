import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text, Touch } from '@/shared/ui';
import { reversalOf, reversed } from '../../../domain/talk';
import { useDraft, useDraftPart } from '../../hooks/useDraft';
import { fieldNames } from '../../labels';
import { Difference } from '../Difference';

// A first draft sets every field, which the preview card shows better than a list would.
const MOST_SHOWN_OPEN = 3;

function Reversal({ changes, name }) {
  const { t } = useTranslation();
  const draft = useDraft();
  const reversal = useDraftPart(({ fields }) => reversalOf(changes, fields));
  if (!reversal) {
    return (
      <Text variant="caption" tone="faint">
        {t('guide.changedSince')}
      </Text>
    );
  }
  const label = t(`guide.${reversal}`);
  return (
    <Button
      small
      kind="link"
      className="-mr-3"
      label={label}
      aria-label={name ? `${label}: ${name}` : label}
      onPress={() => draft.update(({ fields }) => ({ fields: reversed(changes, fields) }))}
    />
  );
}

function Change({ change, alone }) {
  const { t } = useTranslation();
  const name = t(`fields.${change.field}`);
  return (
    <View className="pb-3">
      {!alone && (
        <View className="flex-row items-center justify-between">
          <Text variant="label" tone="soft">
            {name}
          </Text>
          <Reversal changes={[change]} name={name} />
        </View>
      )}
      <Difference change={change} />
    </View>
  );
}

/** What one of the guide's replies really changed, with Undo for all of it and for each field. */
export function ChangeList({ entry: { changes, kept = [] }, className }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(changes.length <= MOST_SHOWN_OPEN);
  const undone = useDraftPart(({ fields }) => reversalOf(changes, fields) === 'redo');
  const note =
    kept.length > 0 ? t('guide.kept', { fields: fieldNames(kept) }) : changes.length === 0 && t('guide.noChange');
  return (
    <View className={className}>
      {changes.length > 0 && (
        <View className="flex-row items-center justify-between gap-2">
          <Touch
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            className="min-h-11 shrink flex-row items-center gap-1.5 py-1.5"
          >
            <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={14} tone="lilac" />
            <Text variant="caption" weight="semibold" tone="lilac" className="shrink">
              {t(undone ? 'guide.undone' : 'guide.changed', { fields: fieldNames(changes.map(({ field }) => field)) })}
            </Text>
          </Touch>
          <Reversal changes={changes} />
        </View>
      )}
      {open && changes.map((change) => <Change key={change.field} change={change} alone={changes.length === 1} />)}
      {note && (
        <Text variant="caption" tone={kept.length > 0 ? 'amber' : 'faint'} className="py-2.5">
          {note}
        </Text>
      )}
    </View>
  );
}
