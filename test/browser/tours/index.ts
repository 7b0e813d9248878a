import { tourFaults } from './faults';
import { tourLeaving } from './leaving';
import { tourLivedInCouple } from './livedInCouple';
import { tourNewCouple } from './newCouple';
import { tourSignUp } from './signUp';
import { tourSituations } from './situations';
import { tourSoloScreens } from './solo';
import type { Tour } from './tour';

/** Together these visit every route. Each takes a signed-out page and creates its own accounts. */
export const TOURS: Record<string, (tour: Tour) => Promise<void>> = {
  'sign-up': tourSignUp,
  solo: tourSoloScreens,
  situations: tourSituations,
  'new couple': tourNewCouple,
  'lived-in couple': tourLivedInCouple,
  leaving: tourLeaving,
  faults: tourFaults,
};
