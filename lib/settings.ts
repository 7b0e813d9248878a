import Constants from 'expo-constants';
import { z } from 'zod/v3';

const settingSchema = z.string().default('');

/** The build's settings, named as in `.env.example`. An absent setting is an empty string. */
export const settings = z
  .object({
    FIREBASE_API_KEY: settingSchema,
    FIREBASE_PROJECT_ID: settingSchema,
    FIREBASE_APP_ID: settingSchema,
    SENTRY_DSN: settingSchema,
    OPERATOR_NAME: settingSchema,
    OPERATOR_CONTACT: settingSchema,
  })
  .parse(Constants.expoConfig?.extra ?? {});

const REQUIRED_SETTINGS = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'] as const;

export const missingSettings: string[] = REQUIRED_SETTINGS.filter((name) => settings[name] === '');

export const appVersion: string = Constants.expoConfig?.version ?? '';
