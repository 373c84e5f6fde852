import { View } from 'react-native';
import { Bubble, ErrorNotice } from '@/shared/ui';
import { useLiveAnswer } from '../hooks/useThread';
import { Answer } from './Answer';

/** A question and its answer. It follows a live answer by itself, so that streaming re-renders no other row. */
export function TurnRow({ turn, liveKey, onRetry }) {
  const answer = useLiveAnswer(liveKey, turn.question) ?? turn.answer;
  return (
    <View className="gap-3 px-4 pb-3">
      {turn.question && <Bubble own text={turn.question.text} />}
      {answer ? (
        <Answer answer={answer} onRetry={turn.question && (() => onRetry(turn))} />
      ) : (
        <ErrorNotice error={turn.question?.error} />
      )}
    </View>
  );
}
