// jest-expo has no native side for this.
const player = { pause() {} };

export const useAudioPlayer = () => player;
export const useAudioPlayerStatus = () => ({ playing: false, currentTime: 0, duration: 0, error: null });
