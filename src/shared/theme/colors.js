export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',

  page: '#0A0A0B',
  field: '#0E0E0F',
  card: '#131314',
  sheet: '#1C1B1C',
  segment: '#2A2A2B',
  bar: '#070B1F',
  capsule: '#161B26',
  edge: '#6B7A7B',

  ink: '#E5E2E3',
  soft: '#B9CACB',
  faint: '#849495',

  cyan: '#00F0FF',
  deep: '#00363A',
  mint: '#4EDEA3',
  amber: '#FFB95F',
  violet: '#BC13FE',
  lilac: '#EBB2FF',
  red: '#FF0050',
  blush: '#FFB4AB',
};
