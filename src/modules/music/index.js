import { onDemand } from '@/shared/lib/onDemand';
import { ROUTES } from '@/shared/lib/routes';

export { MusicWatch } from './presentation/components/MusicWatch';

// One chunk for all four, since a browser would load whatever two chunks share with the first screen.
const screen = (name) => onDemand(name, () => import('./presentation/screens'));

export const musicScreens = [
  { name: ROUTES.musicStudio, path: 'music', component: screen('StudioScreen') },
  { name: ROUTES.song, path: 'songs/:songId', component: screen('SongScreen'), membersOnly: true },
  { name: ROUTES.sharedSong, path: 's/:token', component: screen('SharedSongScreen') },
  { name: ROUTES.purchases, path: 'purchases', component: screen('PurchasesScreen'), membersOnly: true },
];
