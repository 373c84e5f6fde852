import { accountScreens, meTab } from '@/modules/account';
import { agentScreens, agentsTab } from '@/modules/agents';
import { chatScreens, chatsTab } from '@/modules/chat';
import { drawingScreens } from '@/modules/drawing';
import { fileScreens } from '@/modules/files';
import { createTab } from '@/modules/hub';
import { libraryTab } from '@/modules/library';
import { musicScreens } from '@/modules/music';
import { slideScreens } from '@/modules/slides';
import { writingScreens } from '@/modules/writing';

/** A tab is `{name, path, component, icon, label}`, where `label` is a text key. */
export const TABS = [chatsTab, createTab, agentsTab, libraryTab, meTab];

/** A screen is `{name, path, component}`. With `membersOnly`, a guest who reaches it is asked to sign in. */
export const SCREENS = [
  ...accountScreens,
  ...agentScreens,
  ...chatScreens,
  ...drawingScreens,
  ...fileScreens,
  ...musicScreens,
  ...slideScreens,
  ...writingScreens,
];
