export const ROUTES = {
  home: 'Home',
  chats: 'Chats',
  agents: 'Agents',
  me: 'Me',

  signIn: 'SignIn',
  thread: 'Thread',
  agent: 'Agent',
  sharedAgent: 'SharedAgent',
  newAgent: 'NewAgent',
  editAgent: 'EditAgent',
  agentHistory: 'AgentHistory',
};
