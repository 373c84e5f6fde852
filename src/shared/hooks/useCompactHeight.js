import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_POINTS = 800;

/** True when the window is too short for a full-size list header and an empty state above the tab bar. */
export const useCompactHeight = () => useWindowDimensions().height < MIN_REGULAR_HEIGHT_POINTS;
