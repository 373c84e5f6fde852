import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { supabase } from './supabase';

/** Tells the query cache when the phone is online and the app in front, and renews the session only then. */
export function watchConnectivity() {
  // Left on, NetInfo would keep probing an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') supabase.auth.startAutoRefresh();
    else supabase.auth.stopAutoRefresh();
  });
  return () => {
    stopNetInfo();
    appState.remove();
  };
}
