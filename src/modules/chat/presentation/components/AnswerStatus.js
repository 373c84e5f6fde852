import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '@/shared/errors/errorText';
import { Chip, ErrorNotice, Notice, Text, Working } from '@/shared/ui';

// The usual words for this code speak of an edit that was not made.
const inChatWords = (code) => (code === 'bad_reply' ? 'unusable_reply' : code);

export function AnswerProgress({ kind = 'thinking', queries = [] }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      <Working label={t(`chat.activity.${kind}`)} />
      {queries.map((query) => (
        <Text key={query} variant="caption" tone="faint" numberOfLines={2} className="pl-7">
          {query}
        </Text>
      ))}
    </View>
  );
}

function Reason({ error, onRetry }) {
  const { t } = useTranslation();
  if (error === 'no_sources') return <Notice accent="amber" icon="search-outline" text={errorText(error)} />;
  if (error === 'stopped') {
    const action = onRetry && { label: t('chat.regenerate'), onPress: onRetry };
    return <Notice accent="plain" icon="stop-circle-outline" text={errorText(error)} action={action} />;
  }
  return <ErrorNotice error={inChatWords(error)} onRetry={error !== 'no_vision' && onRetry} />;
}

/** Why an answer is not whole. `onSkipSearch` is offered when a search brought it nothing. */
export function AnswerFailure({ answer: { error, sources, kept }, onRetry, onSkipSearch }) {
  const { t } = useTranslation();
  const searchFailed =
    error === 'no_sources' || (sources.length === 0 && ['unavailable', 'not_configured'].includes(error));
  return (
    <View className="gap-2">
      {kept && (
        <Text variant="caption" tone="faint">
          {t('chat.earlierKept')}
        </Text>
      )}
      <Reason error={error} onRetry={onRetry} />
      {onSkipSearch && searchFailed && (
        <Chip accent="violet" icon="sparkles" label={t('chat.withoutSearch')} onPress={onSkipSearch} />
      )}
    </View>
  );
}

export function ToolFailure({ ability, code }) {
  const { t } = useTranslation();
  const text = t('chat.toolFailed', { ability: t(`abilities.${ability}.name`), reason: errorText(inChatWords(code)) });
  return <Notice accent="amber" icon="warning-outline" text={text} />;
}
