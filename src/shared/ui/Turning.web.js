import { View } from 'react-native';

/** CSS turns it off the main thread, and spares the first screen the weight of Reanimated. */
export function Turning({ endless, turnMs, style, children }) {
  return (
    <View
      className={endless ? 'web:motion-safe:animate-spin' : 'web:motion-safe:animate-arrive'}
      style={[style, { animationDuration: `${endless ? turnMs : turnMs / 2}ms` }]}
    >
      {children}
    </View>
  );
}
