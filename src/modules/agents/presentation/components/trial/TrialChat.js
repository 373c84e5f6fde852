import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Answer } from '@/modules/chat';
import { Bubble, Composer, EmptyState, Footer, IconButton, Notice, Tag, Text } from '@/shared/ui';
import { useTrial } from '../../hooks/useTrial';
import { fieldNames } from '../../labels';
import { FollowingScroll } from '../FollowingScroll';
import { DraftAvatar } from '../OwnAvatar';
import { TrialChips } from './TrialChips';

function TrialHeader({ trial: { fields, turns, busy, restart } }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 pl-4 pr-2">
      <DraftAvatar size={32} />
      <Text variant="small" weight="bold" numberOfLines={1} className="shrink">
        {fields.name.trim() || t('builder.unnamed')}
      </Text>
      <Tag accent="mint" label={t('trial.notSaved')} />
      <IconButton
        icon="refresh"
        size={20}
        tone="soft"
        className="ml-auto"
        label={t('trial.restart')}
        disabled={busy || turns.length === 0}
        onPress={restart}
      />
    </View>
  );
}

export function TrialChat({ setMode }) {
  const { t } = useTranslation();
  const trial = useTrial();
  const { fields, turns, invalid, canAsk, typing, type, ask } = trial;
  const opener = fields.opener.trim();
  return (
    <>
      <TrialHeader trial={trial} />
      <FollowingScroll count={turns.length}>
        {opener !== '' && <Bubble text={opener} />}
        {opener === '' && turns.length === 0 && (
          <EmptyState icon="flask-outline" title={t('trial.emptyTitle')} text={t('trial.emptyText')} />
        )}
        {turns.map(({ question, answer }, index) => (
          <View key={index} className="gap-3">
            <Bubble own text={question} />
            <Answer answer={answer} onRetry={() => ask(question, { again: true })} />
          </View>
        ))}
        <TrialChips trial={trial} setMode={setMode} />
      </FollowingScroll>
      <Footer hairline={false}>
        {invalid && (
          <Notice
            accent="amber"
            text={t('trial.needs', { field: fieldNames([invalid]) })}
            action={{ label: t('trial.openForm'), onPress: () => setMode('form') }}
          />
        )}
        <Composer
          value={typing}
          onChangeText={type}
          onSend={(text) => ask(text, { typed: true })}
          disabled={!canAsk}
          placeholder={t('chat.placeholder', { name: fields.name.trim() || t('trial.yourAgent') })}
        />
      </Footer>
    </>
  );
}
