import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../lib/toast';
import { Text } from './Text';

export function ToastHost() {
  const text = useToast((toast) => toast.text);
  const bottom = useSafeAreaInsets().bottom + 112;
  return (
    <View role="status" className="absolute inset-x-4 items-center" style={{ bottom, pointerEvents: 'none' }}>
      {text !== '' && (
        <View className="rounded-3xl border border-mint/50 bg-sheet px-4 py-2.5">
          <Text variant="small" weight="semibold" tone="mint">
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}
