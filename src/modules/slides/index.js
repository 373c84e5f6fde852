import { onDemand } from '@/shared/lib/onDemand';
import { ROUTES } from '@/shared/lib/routes';

// One download for both, since what two downloads share would be loaded with the first screen.
const screens = () => import('./presentation/screens');

export const slideScreens = [
  { name: ROUTES.newDeck, path: 'slides', component: onDemand('NewDeckScreen', screens) },
  { name: ROUTES.deck, path: 'slides/:deckId', component: onDemand('DeckScreen', screens), membersOnly: true },
];
