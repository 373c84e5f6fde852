import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, Span, Text } from '@/shared/ui';
import { abridged, listDifference, wordDifference } from '../../domain/difference';
import { valueText } from '../labels';
import { OwnAvatar } from './OwnAvatar';

const webRole = (role) => Platform.select({ web: role });

const LOOKS = {
  same: { tone: 'faint' },
  removed: { tone: 'blush', className: 'line-through', role: webRole('deletion') },
  added: { tone: 'mint', className: 'bg-mint/10', role: webRole('insertion') },
};
const SIGNS = { removed: '− ', added: '+ ' };

function ItemDifference({ field, before, after }) {
  return listDifference(before, after)
    .filter(({ kind }) => kind !== 'same')
    .flatMap(({ kind, items }) => items.map((item) => ({ kind, text: SIGNS[kind] + valueText(field, [item]) })))
    .map(({ kind, text }, index) => (
      <Text key={index} variant="small" tone={LOOKS[kind].tone}>
        {text}
      </Text>
    ));
}

function Words({ run, spaced }) {
  const [, gap, words] = /^(\s*)([^]*)$/.exec(abridged(run));
  return (
    <>
      {gap || (spaced && ' ')}
      <Span {...LOOKS[run.kind]}>{words}</Span>
    </>
  );
}

function WordDifference({ field, before, after }) {
  const runs = wordDifference(valueText(field, before), valueText(field, after));
  return (
    <Text variant="small">
      {runs.map((run, index) => (
        <Words key={index} run={run} spaced={run.kind === 'added' && runs[index - 1]?.kind === 'removed'} />
      ))}
    </Text>
  );
}

function AvatarDifference({ before, after }) {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('avatar.changes')} className="flex-row items-center gap-2">
      <OwnAvatar fields={{ name: '', avatarId: before }} size={40} />
      <Icon name="arrow-forward" tone="faint" />
      <OwnAvatar fields={{ name: '', avatarId: after }} size={40} />
    </View>
  );
}

/** What a `{field, before, after}` change takes out and puts in. */
export function Difference({ change }) {
  const Shown =
    (change.field === 'avatarId' && AvatarDifference) ||
    (Array.isArray(change.after) ? ItemDifference : WordDifference);
  return (
    <View>
      <Shown {...change} />
    </View>
  );
}
