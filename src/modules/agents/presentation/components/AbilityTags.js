import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBuiltIn } from '#rules/agent';
import { Tag } from '@/shared/ui';
import { ABILITY_ICONS } from '../../domain/choices';
import { abilityLabel } from '../labels';

export function AbilityTags({ abilities, most = Infinity, className = '' }) {
  const { t } = useTranslation();
  if (abilities.length === 0) return null;
  return (
    <View className={`max-w-full flex-row flex-wrap gap-2 ${className}`}>
      {abilities.slice(0, most).map((ability, index) => (
        <Tag
          key={index}
          label={abilityLabel(ability)}
          {...(isBuiltIn(ability) ? { accent: 'mint', icon: ABILITY_ICONS[ability] } : { accent: 'amber' })}
        />
      ))}
      {abilities.length > most && <Tag label={t('agent.moreAbilities', { more: abilities.length - most })} />}
    </View>
  );
}
