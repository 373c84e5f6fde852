import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next, { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './locales/en.json';
import chat from './locales/parts/chat.json';
import drawing from './locales/parts/drawing.json';
import files from './locales/parts/files.json';
import music from './locales/parts/music.json';
import slides from './locales/parts/slides.json';
import writing from './locales/parts/writing.json';

addPlugin(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: getLocales()[0]?.languageTag,
  fallbackLng: 'en',
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

for (const part of [chat, drawing, files, music, slides, writing])
  i18next.addResourceBundle('en', 'translation', part, true, true);
