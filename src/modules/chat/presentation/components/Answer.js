import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { objectKey } from '#rules/storage';
import { useMember } from '@/shared/hooks/useMember';
import { Bubble, ErrorNotice, Markdown, SourceRail, StoredImage, Working } from '@/shared/ui';
import { AnswerBlock } from './AnswerBlock';

const needsWidth = (text) => /^(\||```)/m.test(text);

/** An assistant's message in any state, in a thread or a trial. */
export function Answer({ answer: { text, sources, blocks, imageIds, status, activity, error }, onRetry }) {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <View className="gap-3" aria-busy={status === 'streaming'}>
      {text !== '' && (
        <Bubble wide={needsWidth(text)}>
          <Markdown text={text} sources={sources} />
        </Bubble>
      )}
      {blocks.map((block, index) => (
        <AnswerBlock key={index} block={block} />
      ))}
      {member &&
        imageIds.map((id) => (
          <StoredImage
            key={id}
            bucket="pictures"
            objectKey={objectKey(member.id, id)}
            label={t('chat.picture')}
            style={{ width: '88%' }}
          />
        ))}
      {sources.length > 0 && <SourceRail sources={sources} />}
      {status === 'streaming' && (activity || !text) && (
        <Working label={t(`chat.activity.${activity?.kind ?? 'thinking'}`)} />
      )}
      {status === 'failed' && <ErrorNotice error={error} onRetry={onRetry} />}
    </View>
  );
}
