import { accountScreens, meTab } from '@/modules/account';
import { agentScreens, agentsTab } from '@/modules/agents';
import { chatScreens, chatsTab } from '@/modules/chat';

/** A tab is `{name, path, component, icon, label}`, where `label` is a text key. */
export const TABS = [chatsTab, agentsTab, meTab];

/** A screen is `{name, path, component}`. With `membersOnly`, a guest who reaches it is asked to sign in. */
export const SCREENS = [...accountScreens, ...agentScreens, ...chatScreens];
