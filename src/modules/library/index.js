import { ROUTES } from '@/shared/lib/routes';
import { LibraryScreen } from './presentation/screens/LibraryScreen';

export const libraryTab = {
  name: ROUTES.library,
  path: 'library',
  component: LibraryScreen,
  icon: 'albums',
  label: 'library.title',
};
