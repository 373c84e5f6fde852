import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Section, Tag, Text } from '@/shared/ui';

export function Outline({ sections }) {
  const { t } = useTranslation();
  return (
    <Card role="figure" aria-label={t('chat.outline')}>
      <Section label={t('chat.outline')}>
        <View role="list" className="gap-3">
          {sections.map(({ heading, points }, index) => (
            <View key={index} role="listitem" className="flex-row items-start gap-3">
              <Tag accent="violet" label={index + 1} />
              <View className="flex-1 gap-1">
                <Text weight="semibold">{heading}</Text>
                {points.map((point, place) => (
                  <Text key={place} variant="small" tone="soft" className="border-l border-edge pl-2">
                    {point}
                  </Text>
                ))}
              </View>
            </View>
          ))}
        </View>
      </Section>
    </Card>
  );
}
