export { FileChip } from './presentation/components/FileChip';
export { useAddFile } from './presentation/hooks/useAddFile';
export { useFile } from './presentation/hooks/useFile';

export const fileScreens = [];
