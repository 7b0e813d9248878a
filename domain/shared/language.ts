import { z } from 'zod/v3';

export const LANGUAGES = ['en', 'ja'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const localizedTextSchema = z.object({ en: z.string(), ja: z.string() });
export type LocalizedText = z.infer<typeof localizedTextSchema>;
