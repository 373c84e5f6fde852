import { AgentAvatar, LitCard, Text } from '@/shared/ui';
import { categoryAndUses } from '../../labels';
import { AbilityTags } from '../AbilityTags';

export function AgentProfile({ agent }) {
  return (
    <LitCard className="items-center gap-2 p-5">
      <AgentAvatar agent={agent} size={80} />
      <Text role="heading" aria-level={2} variant="title" className="max-w-full text-center">
        {agent.name}
      </Text>
      {agent.tagline !== '' && (
        <Text variant="small" tone="soft" className="max-w-full text-center">
          {agent.tagline}
        </Text>
      )}
      <Text variant="caption" tone="faint">
        {categoryAndUses(agent)}
      </Text>
      <AbilityTags abilities={agent.abilities} className="justify-center pt-1" />
    </LitCard>
  );
}
