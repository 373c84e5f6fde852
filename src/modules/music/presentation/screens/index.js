export { PurchasesScreen } from './PurchasesScreen';
export { SharedSongScreen } from './SharedSongScreen';
export { SongScreen } from './SongScreen';
export { StudioScreen } from './StudioScreen';
