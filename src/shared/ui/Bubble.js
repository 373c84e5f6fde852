import { View } from 'react-native';
import { Text } from './Text';

const SIDES = {
  own: 'self-end rounded-tr border-cyan/20 bg-cyan/10',
  other: 'self-start rounded-tl border-white/10 bg-card',
};

/** One side's words in a conversation: plain `text`, other children, or both. */
export function Bubble({ own = false, wide = false, text, children }) {
  return (
    <View
      className={`gap-2 rounded-2xl border px-3.5 py-2.5 ${wide ? 'w-full' : 'max-w-[88%]'} ${SIDES[own ? 'own' : 'other']}`}
    >
      {Boolean(text) && <Text>{text}</Text>}
      {children}
    </View>
  );
}
