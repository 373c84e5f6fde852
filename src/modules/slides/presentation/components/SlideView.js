import { Image } from 'expo-image';
import { View } from 'react-native';
import Svg, { Ellipse, G, Rect, Text } from 'react-native-svg';
import { layOutSlide, textsOf } from '#rules/slideLayout';
import { SLIDE } from '#rules/slideTemplates';
import { colors, fonts } from '@/shared/theme';
import { usePictureSource } from '../hooks/usePicture';

function Shape({ kind, fill, box: [x, y, width, height] }) {
  if (kind === 'rect') return <Rect x={x} y={y} width={width} height={height} fill={fill} />;
  return <Ellipse cx={x + width / 2} cy={y + height / 2} rx={width / 2} ry={height / 2} fill={fill} />;
}

const drawn = (shapes) => shapes.map((shape, index) => <Shape key={index} {...shape} />);

function TextBlock({ lines, dots, color, size, bold }) {
  return (
    <G>
      {drawn(dots)}
      {lines.map(({ text, x, y }) => (
        <Text key={y} x={x} y={y} fill={color} fontSize={size} fontFamily={bold ? fonts.bold : fonts.regular}>
          {text}
        </Text>
      ))}
    </G>
  );
}

const across = (points) => `${(points / SLIDE.width) * 100}%`;
const down = (points) => `${(points / SLIDE.height) * 100}%`;

function Picture({ objectKey, box: [x, y, width, height] }) {
  const { source, onError } = usePictureSource(objectKey);
  const frame = { position: 'absolute', left: across(x), top: down(y), width: across(width), height: down(height) };
  return (
    <Image source={source} onError={onError} accessibilityLabel="" style={[frame, { backgroundColor: colors.edge }]} />
  );
}

/** One slide of a deck, as wide as its parent and as it will be exported. */
export function SlideView({ deck, index }) {
  const layout = layOutSlide(deck, index);
  const { title, bullets } = deck.slides[index];
  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...bullets].join('. ')}
      className="overflow-hidden rounded-lg border border-white/10"
    >
      <View style={{ aspectRatio: SLIDE.width / SLIDE.height, backgroundColor: layout.ground }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SLIDE.width} ${SLIDE.height}`}>
          {drawn(layout.shapes)}
          {textsOf(layout).map((block, at) => (
            <TextBlock key={at} {...block} />
          ))}
        </Svg>
        {layout.picture && <Picture objectKey={layout.picture.key} box={layout.picture.box} />}
      </View>
    </View>
  );
}
