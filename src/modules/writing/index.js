import { onDemand } from '@/shared/lib/onDemand';
import { ROUTES } from '@/shared/lib/routes';

const load = () => import('./presentation/screens');

export const writingScreens = [
  { name: ROUTES.newWriting, path: 'new-writing', component: onDemand('TemplatesScreen', load) },
  { name: ROUTES.writingForm, path: 'new-writing/:templateId', component: onDemand('WritingFormScreen', load) },
  { name: ROUTES.writing, path: 'writings/:writingId', component: onDemand('WritingScreen', load), membersOnly: true },
];
