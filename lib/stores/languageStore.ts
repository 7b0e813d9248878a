import { Platform } from 'react-native';
import { z } from 'zod/v3';
import { create } from 'zustand';

import { LANGUAGES, type Language } from '@/domain/shared/language';

import { reportUnexpectedError } from '../crashReports';
import { getDeviceLanguage, i18n } from '../i18n/i18n';
import { readEntry, writeEntry } from '../storage/entries';
import { LANGUAGE_KEY } from '../storage/keys';

export const LANGUAGE_PREFERENCES = ['device', ...LANGUAGES] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

const useLanguageStore = create<{ preference: LanguagePreference; language: Language }>(() => ({
  preference: 'device',
  language: getDeviceLanguage(),
}));

function applyPreference(preference: LanguagePreference): void {
  const language = preference === 'device' ? getDeviceLanguage() : preference;
  void i18n.changeLanguage(language);
  useLanguageStore.setState({ preference, language });
  // Selects Japanese glyph forms and the screen reader's voice.
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

export async function restoreLanguage(): Promise<void> {
  const preference = await readEntry(LANGUAGE_KEY, z.enum(LANGUAGE_PREFERENCES)).catch(() => null);
  applyPreference(preference ?? 'device');
}

export function setLanguagePreference(preference: LanguagePreference): void {
  applyPreference(preference);
  writeEntry(LANGUAGE_KEY, preference).catch(reportUnexpectedError);
}

export function useLanguage(): Language {
  return useLanguageStore(({ language }) => language);
}

export function useLanguagePreference(): LanguagePreference {
  return useLanguageStore(({ preference }) => preference);
}
