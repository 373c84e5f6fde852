import { ROUTES } from '@/shared/lib/routes';

/** The hub's tiles. Their words are under `hub.tools`. */
export const TOOLS = [
  { id: 'writing', route: ROUTES.newWriting, icon: 'create-outline', accent: 'cyan' },
  { id: 'slides', route: ROUTES.newDeck, icon: 'easel-outline', accent: 'amber' },
  { id: 'drawing', route: ROUTES.newDrawing, icon: 'brush-outline', accent: 'violet' },
  { id: 'music', route: ROUTES.musicStudio, icon: 'musical-notes-outline', accent: 'mint' },
  { id: 'files', route: ROUTES.newFile, icon: 'document-text-outline', accent: 'cyan' },
  { id: 'documents', route: ROUTES.documentSearch, icon: 'library-outline', accent: 'amber' },
];
