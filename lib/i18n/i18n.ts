import './pluralRules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { languageSchema, type Language } from '@/domain/shared/language';
import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

/** The first of the device's languages that the app supports, or English. */
export function getDeviceLanguage(): Language {
  const languages = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return languages.find(Boolean) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: getDeviceLanguage(),
  resources: { en: { translation: en }, ja: { translation: ja } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return languageSchema.parse(i18n.language);
}
