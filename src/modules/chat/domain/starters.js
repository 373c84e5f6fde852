/** Ways to begin a first conversation. Their words are under `chat.starters`. */
export const STARTERS = [
  { id: 'trip', icon: 'map-outline', accent: 'mint' },
  { id: 'study', icon: 'school-outline', accent: 'amber' },
  { id: 'code', icon: 'code-slash', accent: 'cyan' },
  { id: 'compare', icon: 'git-compare-outline', accent: 'violet' },
];
