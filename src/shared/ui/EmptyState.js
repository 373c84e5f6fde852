import { View } from 'react-native';
import { accents } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing here, and with `action` (`{label, onPress}`) what to do next. */
export function EmptyState({ icon, title, text, action }) {
  return (
    <View className="items-center gap-2 py-8">
      <View className={`mb-2 h-20 w-20 items-center justify-center rounded-full border ${accents.cyan.rest}`}>
        <Icon name={icon} size={36} tone="cyan" />
      </View>
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="small" tone="soft" className="text-center">
        {text}
      </Text>
      {action && <Button {...action} className="mt-3" />}
    </View>
  );
}
