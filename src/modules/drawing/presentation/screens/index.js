// Loaded as one piece, since a browser gets up front whatever two pieces share.
export { DrawingScreen } from './DrawingScreen';
export { NewDrawingScreen } from './NewDrawingScreen';
