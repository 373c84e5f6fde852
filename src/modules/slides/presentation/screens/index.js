export { DeckScreen } from './DeckScreen';
export { NewDeckScreen } from './NewDeckScreen';
