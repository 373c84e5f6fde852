// Loaded as one piece, since a browser gets up front whatever two pieces share.
export { TemplatesScreen } from './TemplatesScreen';
export { WritingFormScreen } from './WritingFormScreen';
export { WritingScreen } from './WritingScreen';
