import { ROUTES } from '@/shared/lib/routes';
import { ThreadListScreen } from './presentation/screens/ThreadListScreen';
import { ThreadScreen } from './presentation/screens/ThreadScreen';

export { Answer } from './presentation/components/Answer';
export { useStartChat } from './presentation/hooks/useStartChat';

export const chatsTab = {
  name: ROUTES.chats,
  path: 'chats',
  component: ThreadListScreen,
  icon: 'chatbubbles',
  label: 'chat.tab',
};

export const chatScreens = [{ name: ROUTES.thread, path: 'chat/:threadId?', component: ThreadScreen }];
