import { onDemand } from '@/shared/lib/onDemand';
import { ROUTES } from '@/shared/lib/routes';

const load = () => import('./presentation/screens');

export const drawingScreens = [
  { name: ROUTES.newDrawing, path: 'new-drawing', component: onDemand('NewDrawingScreen', load) },
  { name: ROUTES.drawing, path: 'drawings/:drawingId', component: onDemand('DrawingScreen', load), membersOnly: true },
];
