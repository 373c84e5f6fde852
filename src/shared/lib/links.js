import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { webAddress } from '#rules/links';
import { settings } from './settings';

/** Opens an http(s) address in the browser, and ignores any other. */
export function openPage(address) {
  const url = webAddress(address)?.href;
  if (!url) return;
  // On the web, expo-linking would load the page in place of the app.
  if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
  else Linking.openURL(url);
}

/** A link into the app for other people: the web build if there is one, else the app's own scheme. */
export const linkTo = (path) => (settings.webUrl ? `${settings.webUrl}/${path}` : Linking.createURL(path));

export const openDeviceSettings = Platform.OS === 'web' ? undefined : () => Linking.openSettings();
