import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStartChat } from '@/modules/chat';
import { useAgentCard } from '@/shared/hooks/useAgentCard';
import { useMember, useMembersOnly } from '@/shared/hooks/useMember';
import { linkTo } from '@/shared/lib/links';
import { ROUTES } from '@/shared/lib/routes';
import { shareText } from '@/shared/lib/shareText';
import { useOwnAgent } from './useOwnAgent';

export const sharedLink = (token) => linkTo(`a/${token}`);

/** An agent by its route: `agentId`, or a link's `token`. `own` is set for its creator; `sheet` names the open sheet. */
export function useAgentDetail(params) {
  const navigation = useNavigation();
  const member = useMember();
  const startChat = useStartChat();
  const [sheet, setSheet] = useState();
  const card = useAgentCard(params);
  const { data: own } = useOwnAgent(params.agentId ?? card.data?.id);
  const agent = own ?? card.data;
  const token = own ? own.shareToken : params.token;

  return {
    card,
    agent,
    own,
    sheet,
    setSheet,
    closeSheet: () => setSheet(undefined),
    canReport: !member || own === null,
    report: useMembersOnly()(() => setSheet('report')),
    share: () =>
      own && !token ? setSheet('visibility') : shareText(token ? sharedLink(token) : linkTo(`agents/${agent.id}`)),
    startChat: (text) => startChat(agent, text),
    toCatalogue: () => navigation.popTo(ROUTES.home, { screen: ROUTES.agents }),
  };
}
