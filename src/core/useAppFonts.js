import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const FONTS = {
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_600SemiBold,
  Inter_700Bold,
  GeistMono_400Regular,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Whether the app can draw. A phone keeps the splash up until the fonts are in; a browser swaps them in later. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONTS);
  const ready = loaded || Boolean(error) || Platform.OS === 'web';
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
