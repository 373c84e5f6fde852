import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorText } from '@/shared/errors/errorText';
import { Button, Card, Icon, IconButton, Spinner, Text, Touch } from '@/shared/ui';
import { usePicture } from '../hooks/usePicture';
import { FullView } from './FullView';

function Unloaded({ image: { online, error, retry }, aspectRatio }) {
  const { t } = useTranslation();
  return (
    <View className="items-center justify-center bg-sheet" style={{ aspectRatio }}>
      {!online && <Icon name="cloud-offline-outline" size={28} tone="faint" />}
      {online && (error ? <Button small kind="link" label={t('common.retry')} onPress={retry} /> : <Spinner />)}
    </View>
  );
}

function TileAction({ busy, ...button }) {
  if (!busy) return <IconButton {...button} size={20} tone="soft" />;
  return (
    <View className="h-11 w-11 justify-center">
      <Spinner />
    </View>
  );
}

export function PictureTile({ picture, prompt, aspectRatio }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const { image, actions } = usePicture(picture);
  const { save, share, saving, sharing, disabled } = actions;
  const error = actions.error ?? (!image.source && image.error);
  const words = (key) => t(`drawing.picture.${key}`, { number: picture.number });
  const [name, openLabel, saveLabel, shareLabel] = ['name', 'open', 'save', 'share'].map(words);

  return (
    <Card className="grow overflow-hidden">
      {image.source ? (
        <Touch aria-label={openLabel} onPress={() => setOpened(true)} className="bg-sheet">
          <Image source={image.source} onError={image.onError} accessibilityLabel={name} style={{ aspectRatio }} />
        </Touch>
      ) : (
        <Unloaded image={image} aspectRatio={aspectRatio} />
      )}
      <View className="flex-row justify-evenly">
        <TileAction icon="download-outline" label={saveLabel} busy={saving} disabled={disabled} onPress={save} />
        <TileAction icon="share-outline" label={shareLabel} busy={sharing} disabled={disabled} onPress={share} />
      </View>
      {Boolean(error) && !opened && (
        <Text role="alert" variant="caption" tone="blush" className="px-3 pb-3">
          {errorText(error)}
        </Text>
      )}
      {opened && (
        <FullView title={name} prompt={prompt} image={image} actions={actions} onClose={() => setOpened(false)} />
      )}
    </Card>
  );
}
