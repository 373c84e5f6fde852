import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en.json';

addPlugin(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: getLocales()[0]?.languageTag,
  fallbackLng: 'en',
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});
