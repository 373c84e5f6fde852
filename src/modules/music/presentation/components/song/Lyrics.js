import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Section, Text } from '@/shared/ui';

export function Lyrics({ lyrics }) {
  const { t } = useTranslation();
  return (
    <Section label={t('studio.lyrics')}>
      <Card className="gap-4 p-4">
        {lyrics.map(({ section, text }, index) => (
          <View key={index} className="gap-1">
            <Text variant="caption" weight="semibold" tone="lilac">
              {t(`studio.sections.${section}`)}
            </Text>
            <Text selectable tone={text.trim() ? 'ink' : 'faint'}>
              {text.trim() || t('song.instrumental')}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
