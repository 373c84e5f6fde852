import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bubble, Markdown, SourceRail } from '@/shared/ui';
import { AnswerBlock, DRAWING_SIZE } from './AnswerBlock';
import { AnswerFailure, AnswerProgress } from './AnswerStatus';
import { Picture } from './Picture';

const needsWidth = (text, sources) => sources.length > 0 || /^ *(\||```|#)/m.test(text);

/** An assistant's message in any state, in a thread or a trial. */
export function Answer({ answer, onLongPress, ...retries }) {
  const { t } = useTranslation();
  const { text, sources, blocks, imageIds, status, activity } = answer;
  return (
    <View className="gap-3" aria-busy={status === 'streaming'}>
      {text !== '' && (
        <Bubble wide={needsWidth(text, sources)} onLongPress={onLongPress}>
          <Markdown text={text} sources={sources} />
        </Bubble>
      )}
      {blocks.map((block, index) => (
        <AnswerBlock key={index} block={block} />
      ))}
      {imageIds.map((id) => (
        <Picture key={id} id={id} label={t('chat.picture')} style={DRAWING_SIZE} />
      ))}
      {sources.length > 0 && <SourceRail sources={sources} />}
      {status === 'streaming' && (activity || !text) && <AnswerProgress {...activity} />}
      {status === 'failed' && <AnswerFailure answer={answer} {...retries} />}
    </View>
  );
}
