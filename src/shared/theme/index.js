import { Platform } from 'react-native';
import { colors } from './colors';

export { colors };

// A browser needs somewhere to turn while a font loads, and for the scripts that Inter lacks.
const family = (name, fallback = 'system-ui, sans-serif') => (Platform.OS === 'web' ? `${name}, ${fallback}` : name);

export const fonts = {
  regular: family('Inter_400Regular'),
  italic: family('Inter_400Regular_Italic'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
  mono: family('GeistMono_400Regular', 'ui-monospace, monospace'),
};

const size = (fontSize, lineHeight, weight = 'regular') => ({ fontSize, lineHeight, fontFamily: fonts[weight] });

export const typeScale = {
  display: size(28, 34, 'bold'),
  title: size(24, 32, 'bold'),
  heading: size(20, 28, 'bold'),
  bar: size(18, 28, 'bold'),
  body: size(16, 24),
  small: size(14, 20),
  caption: size(12, 16),
  label: { ...size(12, 16, 'semibold'), letterSpacing: 0.6, textTransform: 'uppercase' },
  code: size(14, 20, 'mono'),
};

/** Each accent as a wash at rest, a wash when chosen, and the colour of text on either. */
export const accents = {
  plain: { rest: 'border-white/10 bg-white/5', chosen: 'border-soft bg-white/10', ink: 'soft' },
  cyan: { rest: 'border-cyan/30 bg-cyan/10', chosen: 'border-cyan bg-cyan/20', ink: 'cyan' },
  mint: { rest: 'border-mint/30 bg-mint/10', chosen: 'border-mint bg-mint/10', ink: 'mint' },
  amber: { rest: 'border-amber/30 bg-amber/10', chosen: 'border-amber bg-amber/20', ink: 'amber' },
  violet: { rest: 'border-lilac/30 bg-lilac/10', chosen: 'border-lilac bg-lilac/20', ink: 'lilac' },
  red: { rest: 'border-red/40 bg-red/10', chosen: 'border-red bg-red/20', ink: 'blush' },
};

export const capsuleGlow = { boxShadow: `0 0 10px ${colors.cyan}1F` };
