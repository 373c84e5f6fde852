import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { MESSAGE_LIMITS, messageText } from '#rules/chat';
import { problemWith } from '#rules/text';
import { capsuleGlow } from '../theme';
import { IconButton } from './Button';
import { Input, Problem } from './Field';

// Safari ends a composition before it reports the Enter that confirmed it, and marks that key with this code.
const COMPOSING_KEY = 229;

const isSendKey = ({ key, shiftKey, isComposing, keyCode }) =>
  key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSING_KEY;

/**
 * The capsule that a message is typed in, under any `children`. Typing always works; `disabled` only holds sending
 * back. `whenBlank` is what is sent if nothing is typed. With `onStop`, Stop takes the place of Send.
 */
export function Composer({ value, whenBlank = '', onSend, onStop, disabled = false, start, children, ...input }) {
  const { t } = useTranslation();
  const message = value.trim() ? value : whenBlank;
  const problem = problemWith(messageText, message);
  const shownProblem = problem === 'required' ? undefined : problem;
  const ready = !problem && !disabled;

  function sendOnEnter(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (ready) onSend(message);
  }

  return (
    <View className="gap-2 rounded-3xl bg-capsule p-2" style={capsuleGlow}>
      {children}
      <View className="flex-row items-end gap-2">
        {start}
        <View className="flex-1">
          <Input
            {...input}
            multiline
            label={t('common.message')}
            value={value}
            invalid={Boolean(shownProblem)}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            frame="rounded-2xl"
            className="max-h-32"
          />
        </View>
        {onStop ? (
          <IconButton
            icon="stop"
            size={18}
            label={t('chat.stop')}
            tone="lilac"
            onPress={onStop}
            className="bg-lilac/20"
          />
        ) : (
          <IconButton
            icon="send"
            size={18}
            label={t('common.send')}
            tone={ready ? 'cyan' : 'soft'}
            disabled={!ready}
            onPress={() => onSend(message)}
            className={ready ? 'bg-cyan/20' : 'bg-white/10'}
          />
        )}
      </View>
      <Problem problem={shownProblem} limits={MESSAGE_LIMITS} />
    </View>
  );
}
