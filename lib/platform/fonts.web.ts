import light from '@fontsource/inter/files/inter-latin-300-normal.woff2';
import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import { FontDisplay, loadAsync } from 'expo-font';

import { reportUnexpectedError } from '../crashReports';

/** Resolves at once: the browser shows a system font until Inter arrives. */
export async function prepareFonts(): Promise<void> {
  const display = FontDisplay.SWAP;
  loadAsync({
    Inter_300Light: { uri: light, display },
    Inter_400Regular: { uri: regular, display },
    Inter_600SemiBold: { uri: semibold, display },
  }).catch(reportUnexpectedError);
}
