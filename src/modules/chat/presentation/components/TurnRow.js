import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bubble, ErrorNotice, Text } from '@/shared/ui';
import { useAnswer } from '../hooks/useTurns';
import { Answer } from './Answer';
import { MoreButton } from './MoreButton';
import { Picture } from './Picture';

const PHOTO_SIZE = { width: 200, aspectRatio: 1, alignSelf: 'center' };

function Question({ question, onMenu }) {
  const { t } = useTranslation();
  const photo = question.photo ?? { id: question.imageIds?.[0] };
  const openMenu = () => onMenu({ message: question, question });
  return (
    <View className="flex-row items-end justify-end">
      <MoreButton label={t('chat.messageOptions')} onPress={openMenu} />
      <Bubble own onLongPress={openMenu}>
        {photo.id && <Picture {...photo} label={t('chat.photo')} style={PHOTO_SIZE} />}
        <Text>{question.text}</Text>
      </Bubble>
    </View>
  );
}

/** It follows a live answer by itself, so that streaming re-renders no other message. */
function Reply({ turn, liveKey, onAsk, onMenu }) {
  const { t } = useTranslation();
  const { question } = turn;
  const answer = useAnswer(liveKey, turn);
  if (!answer) return <ErrorNotice error={question?.error} />;

  const searched = question && question.searchMode !== 'off';
  const openMenu = () => onMenu({ message: answer, question });
  return (
    <View>
      <Answer
        answer={answer}
        onLongPress={openMenu}
        onRetry={question && (() => onAsk(question))}
        onSkipSearch={searched && (() => onAsk({ ...question, searchMode: 'off' }))}
      />
      {answer.id && answer.status !== 'streaming' && (
        <MoreButton label={t('chat.answerOptions')} onPress={openMenu} className="-mb-3" />
      )}
    </View>
  );
}

export function TurnRow({ turn, onMenu, ...reply }) {
  return (
    <View className="gap-3 px-4 pb-3">
      {turn.question && <Question question={turn.question} onMenu={onMenu} />}
      <Reply turn={turn} onMenu={onMenu} {...reply} />
    </View>
  );
}
