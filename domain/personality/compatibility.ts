import { TRAITS, type Trait, type Traits } from './traits';

export type CompatibilityBand = 'high' | 'balanced' | 'different';

export interface Compatibility {
  score: number;
  band: CompatibilityBand;
  closestTrait: Trait;
  /** Null if all five traits are equal. */
  furthestTrait: Trait | null;
}

export function getCompatibilityBand(score: number): CompatibilityBand {
  if (score >= 75) return 'high';
  return score >= 50 ? 'balanced' : 'different';
}

export function getCompatibility(first: Traits, second: Traits): Compatibility {
  const getGap = (trait: Trait): number => Math.abs(first[trait] - second[trait]);
  const score = 100 - TRAITS.reduce((sum, trait) => sum + getGap(trait), 0) / TRAITS.length;
  // Ties resolve to the first closest and the last furthest trait, so that the two differ.
  const closestTrait = TRAITS.reduce((closest, trait) =>
    getGap(trait) < getGap(closest) ? trait : closest,
  );
  const furthestTrait = TRAITS.reduce((furthest, trait) =>
    getGap(trait) >= getGap(furthest) ? trait : furthest,
  );
  return {
    score,
    band: getCompatibilityBand(score),
    closestTrait,
    furthestTrait: getGap(furthestTrait) > 0 ? furthestTrait : null,
  };
}
