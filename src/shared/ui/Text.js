import { Text as NativeText } from 'react-native';
import { colors, fonts, typeScale } from '../theme';

/** `variant` is a step of the type scale, `tone` a theme colour and `weight` a font. */
export function Text({ variant = 'body', tone = 'ink', weight, style, ...props }) {
  return (
    <NativeText
      {...props}
      style={[typeScale[variant], { color: colors[tone] }, weight && { fontFamily: fonts[weight] }, style]}
    />
  );
}

/** A run inside a Text, which keeps whatever it does not set. */
export function Span({ tone, weight, style, ...props }) {
  return (
    <NativeText {...props} style={[tone && { color: colors[tone] }, weight && { fontFamily: fonts[weight] }, style]} />
  );
}
