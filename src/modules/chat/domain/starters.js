/** Ways to begin a first conversation. Their words are under `chat.starters`. */
export const STARTERS = [
  { id: 'trip', icon: 'map-outline', accent: 'mint' },
  { id: 'photo', icon: 'camera-outline', accent: 'amber', needsPhoto: true },
  { id: 'code', icon: 'code-slash', accent: 'cyan' },
  { id: 'compare', icon: 'git-compare-outline', accent: 'violet', searchMode: 'research' },
];

export const starterNamed = (name) => STARTERS.find(({ id }) => id === name);
