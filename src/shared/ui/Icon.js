import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { accents, colors } from '../theme';

export function Icon({ name, size = 20, tone = 'ink' }) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}

export function IconTile({ name, accent = 'cyan' }) {
  return (
    <View className={`h-12 w-12 items-center justify-center rounded-xl border ${accents[accent].rest}`}>
      <Icon name={name} size={24} tone={accents[accent].ink} />
    </View>
  );
}
