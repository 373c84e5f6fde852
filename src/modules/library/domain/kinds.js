import { ROUTES } from '@/shared/lib/routes';

/** What the Library holds, and the route and parameter that open each kind. */
export const KINDS = {
  file: { icon: 'document-text-outline', accent: 'cyan', route: ROUTES.file, parameter: 'fileId' },
  deck: { icon: 'easel-outline', accent: 'amber', route: ROUTES.deck, parameter: 'deckId' },
  drawing: { icon: 'image-outline', accent: 'violet', route: ROUTES.drawing, parameter: 'drawingId' },
  song: { icon: 'musical-notes-outline', accent: 'mint', route: ROUTES.song, parameter: 'songId' },
  writing: { icon: 'create-outline', accent: 'cyan', route: ROUTES.writing, parameter: 'writingId' },
};

const AT_REST = ['ready', 'failed', 'draft', 'outline'];

export const isRunning = ({ status }) => !AT_REST.includes(status);
