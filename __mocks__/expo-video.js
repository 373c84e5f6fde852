// jest-expo has no mock of this native module.
import { useMemo } from 'react';

export { View as VideoView } from 'react-native';

export const useVideoPlayer = (source) =>
  useMemo(() => Object.assign(new globalThis.expo.EventEmitter(), { source, currentTime: 0, duration: 0 }), [source]);
