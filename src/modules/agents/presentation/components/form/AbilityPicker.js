import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BUILT_IN_ABILITIES, isBuiltIn } from '#rules/agent';
import { useMissingServices } from '@/shared/hooks/useMissingServices';
import { accents } from '@/shared/theme';
import { Icon, Text, Touch } from '@/shared/ui';
import { ABILITY_ICONS, abilityNamed } from '../../../domain/choices';
import { useAbilities } from '../../hooks/useAbilities';
import { ListField } from './ListField';

function AbilityTile({ id, missing, selected, ...touch }) {
  const { t } = useTranslation();
  return (
    <Touch
      {...touch}
      role="checkbox"
      aria-checked={selected}
      className={`min-w-[40%] flex-1 gap-0.5 rounded-xl border p-2.5 ${selected ? accents.mint.chosen : 'border-white/10 bg-card'}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={selected ? 'checkmark-circle' : ABILITY_ICONS[id]} size={18} tone={selected ? 'mint' : 'soft'} />
        <Text variant="small" weight="semibold" className="flex-1">
          {t(`abilities.${id}.name`)}
        </Text>
      </View>
      <Text variant="caption" tone={missing ? 'amber' : 'faint'}>
        {t(missing ? 'builder.abilityMissing' : `abilities.${id}.hint`)}
      </Text>
    </Touch>
  );
}

export function AbilityPicker({ stoppedAt }) {
  const { t } = useTranslation();
  const { switchOf } = useAbilities();
  const isMissing = useMissingServices();
  return (
    <ListField
      field="abilities"
      icon="flash-outline"
      stoppedAt={stoppedAt}
      isFixed={isBuiltIn}
      finish={(skill) => abilityNamed(skill, t)}
    >
      <View className="flex-row flex-wrap gap-2">
        {BUILT_IN_ABILITIES.map(({ id, service }) => (
          <AbilityTile key={id} id={id} missing={isMissing(service)} {...switchOf(id)} />
        ))}
      </View>
    </ListField>
  );
}
