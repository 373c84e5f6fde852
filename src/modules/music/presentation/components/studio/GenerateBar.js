import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lyricChars, SONG_LIMITS } from '#rules/song';
import { Button, Counter, ErrorNotice, Footer, Problem, Text } from '@/shared/ui';

export function GenerateBar({ lyrics, generating: { run, busy, disabled, error } }) {
  const { t } = useTranslation();
  const count = lyricChars(lyrics);
  const limits = SONG_LIMITS.lyrics;
  return (
    <Footer>
      <ErrorNotice error={error} onRetry={!disabled && run} />
      {count > limits.max && <Problem problem="lyrics_too_long" limits={limits} />}
      <View className="flex-row items-center gap-4">
        <View className="min-w-16">
          <Text variant="caption" tone="faint">
            {t('studio.lyrics')}
          </Text>
          <Counter count={count} max={limits.max} />
        </View>
        <Button
          icon="musical-notes"
          label={t('studio.generate')}
          busy={busy}
          disabled={disabled}
          onPress={run}
          className="flex-1"
        />
      </View>
    </Footer>
  );
}
