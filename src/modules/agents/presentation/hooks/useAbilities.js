import { AGENT_LIMITS, tidyList } from '#rules/agent';
import { toggled } from '../../domain/choices';
import { useDraftField } from './useDraft';

/** The draft's `chosen` abilities, and `switchOf(id)`: the state and action of a built-in one's control. */
export function useAbilities() {
  const [abilities, setAbilities] = useDraftField('abilities');
  const chosen = tidyList(abilities);
  return {
    chosen,
    switchOf(id) {
      const selected = abilities.includes(id);
      return {
        selected,
        disabled: !selected && chosen.length >= AGENT_LIMITS.abilities.most,
        onPress: () => setAbilities(toggled(abilities, id)),
      };
    },
  };
}
