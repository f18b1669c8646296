// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import 'moment/locale/ja';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import moment from 'moment';
import { initReactI18next, useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { resources } from './resources';

export type Language = keyof typeof resources;
export type LanguagePreference = Language | 'system';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof resources.en };
  }
}

const STORAGE_KEY = 'language.v1';

export const useLanguagePreference = create<LanguagePreference>(() => 'system');

function resolveLanguage(preference: LanguagePreference): Language {
  if (preference !== 'system') return preference;
  return getLocales()[0].languageCode === 'ja' ? 'ja' : 'en';
}

i18next.on('languageChanged', (language) => moment.locale(language));
void i18next.use(initReactI18next).init({
  lng: resolveLanguage('system'),
  resources: { en: { translation: resources.en }, ja: { translation: resources.ja } },
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

async function applyPreference(preference: LanguagePreference): Promise<void> {
  useLanguagePreference.setState(preference, true);
  await i18next.changeLanguage(resolveLanguage(preference));
}

export async function restoreLanguagePreference(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  await applyPreference(stored === 'en' || stored === 'ja' ? stored : 'system');
}

export async function setLanguagePreference(preference: LanguagePreference): Promise<void> {
  await applyPreference(preference);
  await AsyncStorage.setItem(STORAGE_KEY, preference);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
