import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSignedImage } from '../hooks/useSignedImage';
import { avatarUrl } from '../lib/agentCards';
import { colors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const WASHES = [
  [colors.cyan, colors.mint],
  [colors.lilac, colors.cyan],
  [colors.amber, colors.lilac],
  [colors.mint, colors.amber],
];

const washFor = (name) => WASHES[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % WASHES.length];

const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map(([first = '']) => first.toUpperCase())
    .join('');

/** A round picture, over initials that show until it loads or if there is none. */
export function Avatar({ name, size = 48, source, onError }) {
  const initials = initialsOf(name);
  return (
    <LinearGradient
      aria-hidden
      colors={washFor(name.slice(0, 60))}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
      }}
    >
      {initials ? (
        <Text
          weight="bold"
          tone="page"
          allowFontScaling={false}
          style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="sparkles" size={size * 0.45} tone="page" />
      )}
      {source && (
        <Image
          source={source}
          onError={onError}
          recyclingKey={source.cacheKey}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </LinearGradient>
  );
}

export function AgentAvatar({ agent, size }) {
  const { source, onError } = useSignedImage(agent.avatarId && `${agent.id}/${agent.avatarId}`, () => avatarUrl(agent));
  return <Avatar name={agent.name} size={size} source={source} onError={onError} />;
}
