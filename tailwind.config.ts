import { mapValues } from 'es-toolkit';
import nativeWindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colors } from './constants/colors';
import { CONTENT_MAX_WIDTH, radii, spacing } from './constants/layout';
import { fontFamilies, typeScale } from './constants/typography';

const toPixels = (points: number): string => `${points}px`;
/** Text is sized in rem, so that it follows the browser's font-size setting. */
const toRem = (points: number): string => `${points / 16}rem`;

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [nativeWindPreset],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: mapValues(spacing, toPixels),
    borderRadius: mapValues(radii, toPixels),
    fontFamily: mapValues(fontFamilies, (family) => [family, 'system-ui', 'sans-serif']),
    fontSize: mapValues(typeScale, ({ size, lineHeight }): [string, string] => [
      toRem(size),
      toRem(lineHeight),
    ]),
    extend: { maxWidth: { content: toPixels(CONTENT_MAX_WIDTH) } },
  },
} satisfies Config;
