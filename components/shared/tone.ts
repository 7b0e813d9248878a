import { createContext, useContext } from 'react';

import type { ColorName } from '@/constants/colors';

/** The color of the feature on screen. */
export const ToneContext = createContext<ColorName>('thread');

export function useTone(override?: ColorName): ColorName {
  const tone = useContext(ToneContext);
  return override ?? tone;
}
