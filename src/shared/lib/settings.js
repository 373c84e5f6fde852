import Constants from 'expo-constants';

// Expo inlines each of these where it is written out in full.
const required = {
  EXPO_PUBLIC_SUPABASE_URL: process.env.EXPO_PUBLIC_SUPABASE_URL,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY,
};

const origin = (value) => (/^https?:\/\/\S+$/i.test(value) ? value.replace(/\/+$/, '') : undefined);

export const settings = {
  supabaseUrl: origin(required.EXPO_PUBLIC_SUPABASE_URL),
  supabaseKey: required.EXPO_PUBLIC_SUPABASE_ANON_KEY,
  webUrl: origin(process.env.EXPO_PUBLIC_WEB_URL),
  scheme: Constants.expoConfig?.scheme,
  version: Constants.expoConfig?.version,
};

export const missingSettings = Object.entries({ ...required, EXPO_PUBLIC_SUPABASE_URL: settings.supabaseUrl })
  .filter(([, value]) => !value)
  .map(([name]) => name);
