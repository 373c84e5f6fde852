import { ROUTES } from '@/shared/lib/routes';
import { AgentDetailScreen } from './presentation/screens/AgentDetailScreen';
import { AgentsScreen } from './presentation/screens/AgentsScreen';
import { BuilderScreen } from './presentation/screens/BuilderScreen';
import { HistoryScreen } from './presentation/screens/HistoryScreen';

export { CreateAgentCard } from './presentation/components/list/CreateAgentCard';

export const agentsTab = {
  name: ROUTES.agents,
  path: 'agents',
  component: AgentsScreen,
  icon: 'sparkles',
  label: 'agents.title',
};

export const agentScreens = [
  { name: ROUTES.agent, path: 'agents/:agentId', component: AgentDetailScreen },
  { name: ROUTES.sharedAgent, path: 'a/:token', component: AgentDetailScreen },
  { name: ROUTES.newAgent, path: 'new-agent/:draftId?', component: BuilderScreen },
  { name: ROUTES.editAgent, path: 'agents/:agentId/edit', component: BuilderScreen, membersOnly: true },
  { name: ROUTES.agentHistory, path: 'agents/:agentId/history', component: HistoryScreen, membersOnly: true },
];
