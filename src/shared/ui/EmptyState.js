import { View } from 'react-native';
import { accents } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** The placeholder for absent content. `action` (`{label, onPress}`) adds a button; `compact` omits icon and padding. */
export function EmptyState({ icon, title, text, action, compact = false }) {
  return (
    <View className={`items-center ${compact ? 'gap-1' : 'gap-2 py-8'}`}>
      {!compact && (
        <View className={`mb-2 h-20 w-20 items-center justify-center rounded-full border ${accents.cyan.rest}`}>
          <Icon name={icon} size={36} tone="cyan" />
        </View>
      )}
      <Text role="heading" aria-level={2} variant={compact ? 'bar' : 'title'} className="text-center">
        {title}
      </Text>
      <Text variant="small" tone="soft" className="text-center">
        {text}
      </Text>
      {action && <Button {...action} small={compact} className={compact ? 'mt-1' : 'mt-3'} />}
    </View>
  );
}
