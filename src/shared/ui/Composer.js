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

/** The capsule that a message is typed in. Typing always works; `disabled` only holds sending back. */
export function Composer({ value, onSend, disabled = false, placeholder, start, ...input }) {
  const { t } = useTranslation();
  const problem = problemWith(messageText, value);
  const shownProblem = problem === 'required' ? undefined : problem;
  const ready = !problem && !disabled;

  function sendOnEnter(event) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (ready) onSend(value);
  }

  return (
    <View className="gap-2 rounded-3xl bg-capsule p-2" style={capsuleGlow}>
      <View className="flex-row items-end gap-2">
        {start}
        <View className="flex-1">
          <Input
            {...input}
            multiline
            label={t('common.message')}
            placeholder={placeholder}
            value={value}
            invalid={Boolean(shownProblem)}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            frame="rounded-2xl"
            className="max-h-32"
          />
        </View>
        <IconButton
          icon="send"
          size={18}
          label={t('common.send')}
          tone={ready ? 'cyan' : 'soft'}
          disabled={!ready}
          onPress={() => onSend(value)}
          className={ready ? 'bg-cyan/20' : 'bg-white/10'}
        />
      </View>
      <Problem problem={shownProblem} limits={MESSAGE_LIMITS} />
    </View>
  );
}
