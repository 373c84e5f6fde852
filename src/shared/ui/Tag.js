import { View } from 'react-native';
import { accents } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Tag({ label, icon, accent = 'plain' }) {
  const { rest, ink } = accents[accent];
  return (
    <View className={`max-w-full flex-row items-center gap-1 rounded px-2 py-[3px] ${rest}`}>
      {icon && <Icon name={icon} size={12} tone={ink} />}
      <Text variant="caption" weight="semibold" tone={ink} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
