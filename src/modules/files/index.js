import { onDemand } from '@/shared/lib/onDemand';
import { ROUTES } from '@/shared/lib/routes';

export { FileChip } from './presentation/components/FileChip';
export { useAddFile } from './presentation/hooks/useAddFile';
export { useFile } from './presentation/hooks/useFile';

export const fileScreens = [
  {
    name: ROUTES.newFile,
    path: 'new-file',
    component: onDemand('NewFileScreen', () => import('./presentation/screens/NewFileScreen')),
  },
  {
    name: ROUTES.file,
    path: 'files/:fileId',
    component: onDemand('FileScreen', () => import('./presentation/screens/FileScreen')),
    membersOnly: true,
  },
  {
    name: ROUTES.documentSearch,
    path: 'document-search',
    component: onDemand('DocumentSearchScreen', () => import('./presentation/screens/DocumentSearchScreen')),
  },
];
