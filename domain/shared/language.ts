import { z } from 'zod/v3';

export const LANGUAGES = ['en', 'ja'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const localizedTextSchema = z.object({ en: z.string(), ja: z.string() });
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'ja' : 'en';
}

/** Guesses by script. One Japanese character weighs as much as one Latin word. */
export function detectLanguage(text: string): Language {
  const japaneseCharacterCount = text.match(/[ぁ-ヿ一-鿿]/g)?.length ?? 0;
  const latinWordCount = text.match(/[A-Za-z]+/g)?.length ?? 0;
  return japaneseCharacterCount > latinWordCount ? 'ja' : 'en';
}
