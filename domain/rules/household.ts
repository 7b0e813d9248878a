import { z } from 'zod/v3';

export const COUPLE_KINDS = ['married', 'engaged', 'unmarried'] as const;
export type CoupleKind = (typeof COUPLE_KINDS)[number];

/** Selects which template questions are offered and required. */
export const householdSchema = z.object({
  coupleKind: z.enum(COUPLE_KINDS),
  includesChildren: z.boolean(),
});
export type Household = z.infer<typeof householdSchema>;

export function isSameHousehold(first?: Household | null, second?: Household | null): boolean {
  return (
    first?.coupleKind === second?.coupleKind && first?.includesChildren === second?.includesChildren
  );
}
