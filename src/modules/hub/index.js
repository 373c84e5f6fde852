import { ROUTES } from '@/shared/lib/routes';
import { HubScreen } from './presentation/screens/HubScreen';

export const createTab = {
  name: ROUTES.create,
  path: 'create',
  component: HubScreen,
  icon: 'color-wand',
  label: 'hub.title',
};
