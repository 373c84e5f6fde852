import { useTranslation } from 'react-i18next';
import { Card, Icon, Section, Text } from '@/shared/ui';

export function Starters({ starters, onAsk }) {
  const { t } = useTranslation();
  if (starters.length === 0) return null;
  return (
    <Section label={t('agent.tryAsking')}>
      {starters.map((starter, index) => (
        <Card key={index} onPress={() => onAsk(starter)} className="min-h-11 flex-row items-center gap-3 px-3 py-2.5">
          <Text variant="small" className="flex-1">
            {starter}
          </Text>
          <Icon name="arrow-forward" size={18} tone="cyan" />
        </Card>
      ))}
    </Section>
  );
}
