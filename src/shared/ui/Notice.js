import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText, isFinal, needsPermission } from '../errors/errorText';
import { openDeviceSettings } from '../lib/links';
import { accents } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` is `{label, onPress}`. */
export function Notice({ text, icon = 'information-circle-outline', accent = 'cyan', action, role = 'status' }) {
  const { rest, ink } = accents[accent];
  return (
    <View
      role={role}
      className={`min-h-12 flex-row items-center gap-2 rounded-lg border pl-3 ${action ? '' : 'pr-3'} ${rest}`}
    >
      <Icon name={icon} tone={ink} />
      <Text variant="small" tone={accent === 'red' ? 'blush' : 'ink'} className="flex-1 py-3">
        {text}
      </Text>
      {action && <Button small kind="link" className="max-w-[45%]" {...action} />}
    </View>
  );
}

/** An error in words, in the place where it happened. `error` is a Failure or a bare code; without one, nothing shows. */
export function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  const action = needsPermission(error)
    ? { label: t('common.openSettings'), onPress: openDeviceSettings }
    : { label: t('common.retry'), onPress: !isFinal(error) && onRetry };
  return (
    <Notice
      role="alert"
      accent="red"
      icon="alert-circle-outline"
      text={errorText(error)}
      action={action.onPress && action}
    />
  );
}
