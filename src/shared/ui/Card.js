import { View } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';

/** The plain card. With `onPress` the whole of it is a button. */
export function Card({ className = 'gap-3 p-4', ...props }) {
  const Frame = props.onPress ? Touch : View;
  return <Frame {...props} className={`rounded-xl border border-white/10 bg-card ${className}`} />;
}

/** A labelled group on a screen. `aside` sits at the end of the label's line. */
export function Section({ label, aside, children }) {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" tone="soft" className="shrink">
          {label}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}
