import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const useInTabs = () => useContext(BottomTabBarHeightContext) !== undefined;

/** The space that scrolling content leaves at its end, to clear the home bar and the floating tab bar. */
export const useBottomRoom = () => useSafeAreaInsets().bottom + (useInTabs() ? 124 : 16);
