import { View } from 'react-native';
import { Icon } from '@/shared/ui';
import { PictureTile } from './PictureTile';

function EmptyFrame({ aspectRatio }) {
  return (
    <View className="grow justify-center rounded-xl border border-dashed border-white/20 py-[22px]">
      <View className="items-center justify-center" style={{ aspectRatio }}>
        <Icon name="image-outline" size={28} tone="faint" />
      </View>
    </View>
  );
}

/** A place for each picture that was asked for, whether or not it has been drawn yet. */
export function PictureGrid({ drawing: { prompt, ratio, count, pictures } }) {
  const [width, height] = ratio.split(':');
  const aspectRatio = width / height;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Array.from({ length: count }, (empty, place) => (
        <View key={place} className={`p-1.5 ${count === 1 ? 'w-full' : 'w-1/2'}`}>
          {pictures[place] ? (
            <PictureTile picture={pictures[place]} prompt={prompt} aspectRatio={aspectRatio} />
          ) : (
            <EmptyFrame aspectRatio={aspectRatio} />
          )}
        </View>
      ))}
    </View>
  );
}
