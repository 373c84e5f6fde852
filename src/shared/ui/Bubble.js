import { Pressable, View } from 'react-native';
import { Text } from './Text';

const SIDES = {
  own: 'self-end rounded-tr border-cyan/20 bg-cyan/10',
  other: 'self-start rounded-tl border-white/10 bg-card',
};

// A long press is a short cut for the thumb. As a control, the bubble would hide its links from a screen reader.
const NOT_A_CONTROL = { accessible: false, tabIndex: -1 };

/** One side's words in a conversation: plain `text`, other children, or both. */
export function Bubble({ own = false, wide = false, text, onLongPress, children }) {
  const Frame = onLongPress ? Pressable : View;
  return (
    <Frame
      {...(onLongPress && { ...NOT_A_CONTROL, onLongPress })}
      className={`gap-2 rounded-2xl border px-3.5 py-2.5 web:cursor-auto web:outline-none ${wide ? 'w-full' : 'max-w-[88%]'} ${SIDES[own ? 'own' : 'other']}`}
    >
      {Boolean(text) && <Text>{text}</Text>}
      {children}
    </Frame>
  );
}
